// Renders the app icon, the adaptive and splash icon, and the in-app logo from assets/logo.svg.
import sharp from 'sharp';

const TRANSPARENT = '#00000000';

// An adaptive icon keeps its content inside a circle of 61% of the canvas.
const ICONS = [
  { fileName: 'icon.png', logoSize: 680, margin: 172, background: '#1C2A4E' },
  { fileName: 'adaptive-icon.png', logoSize: 460, margin: 282, background: TRANSPARENT },
  { fileName: 'logo.png', logoSize: 132, margin: 0, background: TRANSPARENT },
];

async function generateIcons(): Promise<void> {
  for (const { fileName, logoSize, margin, background } of ICONS) {
    await sharp('assets/logo.svg')
      .resize(logoSize)
      .flatten(background !== TRANSPARENT && { background })
      .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
      .toFile(`assets/${fileName}`);
  }
}

void generateIcons();
