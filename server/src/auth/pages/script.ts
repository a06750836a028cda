/** Two comforts that the forms work without: a second tap spends no code, and the password can be shown. */
export const SCRIPT = `
const BUSY_MS = 5000;
const password = document.getElementById('password');
const reveal = document.getElementById('reveal');
if (reveal) {
  reveal.parentElement.hidden = false;
  reveal.addEventListener('change', () => (password.type = reveal.checked ? 'text' : 'password'));
}
addEventListener('submit', (event) => {
  const button = event.target.querySelector('button');
  if (button.hasAttribute('aria-busy')) return event.preventDefault();
  button.setAttribute('aria-busy', 'true');
  setTimeout(() => button.removeAttribute('aria-busy'), BUSY_MS);
  // A password manager offers to save only what is a password field.
  if (reveal && reveal.checked) reveal.click();
});
`;
