// Every page works without this script. The clipboard exists only on HTTPS and localhost, so its buttons start hidden.
for (const button of document.querySelectorAll('button[data-copy]')) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.nextElementSibling.textContent = button.dataset.copiedMessage;
  });
}

// Forwarding any earlier would cancel the page's own loading. A computer has no app, and would show an error.
addEventListener('load', () => {
  if (matchMedia('(pointer: coarse)').matches) setTimeout(() => document.querySelector('a[data-forward]')?.click());
});
