/** Builds a PickedImage. */
export const buildPickedImage = (overrides) => ({
  uri: 'file:///screenshot.png',
  fileName: 'screenshot.png',
  sizeBytes: 2048,
  formDataValue: 'image-content',
  ...overrides,
});

/** Replaces XMLHttpRequest, and returns the list to which each sent request is appended. */
export function mockUploadRequests() {
  const requests = [];
  globalThis.XMLHttpRequest = class {
    upload = {};
    headers = {};
    isAborted = false;

    open(method, url) {
      this.url = url;
    }
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    send() {
      requests.push(this);
    }
    abort() {
      this.isAborted = true;
    }

    reportProgress(fraction) {
      this.upload.onprogress({ loaded: fraction * 100, total: 100 });
    }
    respond(status, response) {
      Object.assign(this, { status, response });
      this.onload();
    }
    fail() {
      this.onerror();
    }
  };
  return requests;
}
