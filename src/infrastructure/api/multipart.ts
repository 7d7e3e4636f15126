type MultipartBody = Record<string, Blob | string | number | undefined>;

// The generated serialiser turns React Native's `{uri, name, type}` file part into JSON.
function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as MultipartBody)) {
    if (value !== undefined) {
      formData.append(name, typeof value === 'number' ? String(value) : value);
    }
  }
  return formData;
}

/** Spread these into a generated call whose body has a part from `ImageFiles.createFormPart`. */
export const MULTIPART_OPTIONS = {
  bodySerializer: serializeMultipartBody,
  // Without this header axios defaults to a URL-encoded type, which Android refuses for a
  // multipart body. The platform appends the boundary.
  headers: { 'Content-Type': 'multipart/form-data' },
};
