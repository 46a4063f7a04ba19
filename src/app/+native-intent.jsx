// A social sign-in returns by a link that the sign-in itself reads. It is not a screen.
export function redirectSystemPath({ path, initial }) {
  if (!/\/sign-in(\?|$)/.test(path)) return path;
  return initial ? '/' : null;
}
