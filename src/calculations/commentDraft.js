export function isDraftEmpty({ body, photos }) {
  return body.trim() === '' && photos.length === 0;
}
