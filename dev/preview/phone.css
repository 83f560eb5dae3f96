@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}
.toast {
  position: fixed;
  z-index: 10000;
  bottom: 96px;
  left: 50%;
  width: max-content;
  max-width: 80%;
  transform: translateX(-50%);
  padding: 10px 16px;
  border-radius: 20px;
  overflow-wrap: anywhere;
  background: #303237;
  color: #fff;
  font: 13px Inter-Medium;
  pointer-events: none;
}
.camera-input {
  margin: 16px;
  padding: 8px;
}
textarea {
  field-sizing: content;
}
/* An inactive tab keeps its layout, as on a phone. Without one, FlashList measures every row as 0. */
[style*='z-index: -1'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
