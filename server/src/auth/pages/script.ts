/**
 * Comforts that the forms work without: a second tap spends no code, the password can be shown, and the CPF is
 * masked and follows the member from page to page, for as long as the window is open.
 */
export const SCRIPT = String.raw`
const BUSY_MS = 5000;
const [cpf, password, reveal] = ['cpf', 'password', 'reveal'].map((id) => document.getElementById(id));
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
const MARKS = { 3: '.', 6: '.', 9: '-' };
const masked = (text) =>
  text.normalize('NFKC').replace(/\D/g, '').replace(/\d/g, (digit, at) => (MARKS[at] || '') + digit);
if (cpf) {
  cpf.addEventListener('input', (event) => {
    let caret = masked(cpf.value.slice(0, cpf.selectionStart)).length;
    cpf.value = masked(cpf.value);
    if (event.inputType === 'deleteContentForward' && /\D/.test(cpf.value.charAt(caret))) caret++;
    cpf.setSelectionRange(caret, caret);
    sessionStorage.cpf = cpf.value;
  });
  cpf.value = cpf.value || sessionStorage.cpf || '';
}
`;
