const FULL_WIDTH_OFFSET = '０'.charCodeAt(0) - '0'.charCodeAt(0);

export function toFullWidth(text: string) {
  return text.replace(/[!-~]/g, (ascii) =>
    String.fromCharCode(ascii.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}
