const toPickedImage = (file) => ({
  uri: URL.createObjectURL(file),
  fileName: file.name,
  sizeBytes: file.size,
  formDataValue: file,
});

function pickImages({ limit }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: limit > 1,
    });
    input.onchange = () => resolve([...input.files].map(toPickedImage));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserImagePicker = { pickImages, takePhoto: () => pickImages({ limit: 1 }) };
