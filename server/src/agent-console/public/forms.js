const dialog = document.getElementById('confirm-dialog');
let confirmedForm = null;

/** Replaces each `{name}` in the form's confirmation with what the staff member entered in that field. */
function getConfirmationText(form) {
  return form.dataset.confirmation.replaceAll(/{(\w+)}/g, (placeholder, name) => {
    const field = form.elements[name];
    return field.selectedOptions?.[0].text ?? field.value.trim();
  });
}

function askForConfirmation(form) {
  document.getElementById('confirm-title').textContent =
    `${form.querySelector('button').textContent}?`;
  document.getElementById('confirm-message').textContent = getConfirmationText(form);
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'confirm') {
      confirmedForm = form;
      form.requestSubmit();
      confirmedForm = null;
    }
  };
  dialog.showModal();
}

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (form.dataset.confirmation && form !== confirmedForm) {
    event.preventDefault();
    askForConfirmation(form);
  }
});

document.addEventListener('keydown', ({ target, key, ctrlKey, metaKey }) => {
  if (target.matches('textarea') && key === 'Enter' && (ctrlKey || metaKey)) {
    target.form.requestSubmit();
  }
});
