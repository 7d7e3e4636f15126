import { useCaptureControls } from './captureControls';

/** `AppState` follows the page's visibility, and the real settings put the app in the background. */
function setPageHidden(isHidden: boolean): void {
  if (isHidden) {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function openBrowserSystemSettings(): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'confirmation';
  dialog.ariaLabel = 'System settings';
  dialog.innerHTML = `
    <h2>System settings</h2>
    <p>A stand-in for the phone's settings page of Reshipa.</p>
    <form method="dialog">
      <button value="blocked">Keep camera off</button>
      <button value="granted">Allow camera</button>
    </form>`;
  dialog.addEventListener('close', () => {
    if (dialog.returnValue === 'granted') useCaptureControls.setState({ permission: 'granted' });
    dialog.remove();
    setPageHidden(false);
  });
  document.body.append(dialog);
  dialog.showModal();
  setPageHidden(true);
}
