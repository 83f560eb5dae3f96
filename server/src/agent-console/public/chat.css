.with-sidebar main:has(.chat-layout) {
  gap: 0;
  max-width: none;
  height: 100vh;
  padding: 0;
}

main:has(.chat-layout) > .callout {
  padding-inline: 24px;
  border-radius: 0;
}

.chat-layout {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 340px;
  min-height: 0;
}
.chat {
  display: flex;
  flex-direction: column;
}

.chat-header {
  padding: 16px 24px;
  border-bottom: var(--hairline);
}
.chat-header h1 {
  font-size: 1.25rem;
  letter-spacing: -0.3px;
}

/* column-reverse starts the scroll position at the newest message and keeps it there. */
.chat-scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  outline-offset: -2px;
}
.chat-scroller > div {
  margin-bottom: auto;
  padding: 24px;
}
.chat-scroller .link {
  align-self: center;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 6px;
}
.message.agent {
  align-items: flex-end;
}

.bubble {
  max-width: min(75%, 560px);
  padding: 10px 14px;
  border-radius: 18px 18px 18px var(--radius-badge);
  background: var(--surface);
  white-space: pre-wrap;
}

.agent .bubble {
  border-radius: 18px 18px var(--radius-badge);
  background: var(--primary);
  color: var(--on-primary);
}

.attachment {
  width: 120px;
}
.attachment img {
  width: 100%;
  height: 150px;
  margin-bottom: 4px;
  border: var(--hairline);
  border-radius: var(--radius-field);
  object-fit: cover;
  object-position: top;
}

.composer {
  padding: 16px 24px;
  border-top: var(--hairline);
}

.trader-panel {
  overflow-y: auto;
  border-left: var(--hairline);
}
.trader-panel > div {
  padding: 20px 24px;
}
.trader-panel > div + div {
  border-top: var(--hairline);
}
