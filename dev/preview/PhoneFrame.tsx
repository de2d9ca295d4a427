import type { CSSProperties, ReactNode } from 'react';

const MAX_PHONE_WIDTH = 600;

export function isWideWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** An iframe gives the app a phone-sized window, which sheets and window dimensions follow. */
export function PhoneFrame(): ReactNode {
  return (
    <div style={pageStyle}>
      <iframe title="Tanteo" src={window.location.href} style={phoneStyle} />
    </div>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: '#4A4F55',
};

const phoneStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 40px)',
  border: '10px solid #000000',
  borderRadius: 32,
};
