import { xor } from 'es-toolkit';
import { type CSSProperties, type ReactNode, useState, useSyncExternalStore } from 'react';

import { color } from '../../src/constants/theme';
import { TEST_LOGIN } from '../standIns/mail';
import { type Fault, FAULTS, monitor } from './monitor';

function Readings(): ReactNode {
  const { faults, spoken, noise, calls } = useSyncExternalStore(monitor.subscribe, monitor.get);
  return (
    <div style={styles.readings}>
      {(Object.keys(FAULTS) as Fault[]).map((fault) => (
        <label key={fault}>
          <input
            type="checkbox"
            checked={faults.includes(fault)}
            onChange={() => monitor.set({ faults: xor(faults, [fault]) })}
          />{' '}
          {FAULTS[fault]}
        </label>
      ))}
      <b>Noise</b>
      <span>
        {noise
          ? `${noise.loop}, ${noise.playing ? 'playing' : 'paused'} at ${noise.volume.toFixed(2)}`
          : 'none'}
      </span>
      <b>Spoken</b>
      <span>{spoken.slice(-8).join('\n') || 'nothing'}</span>
      <b>Print, share and mail</b>
      <span>{calls.slice(-4).join('\n') || 'nothing'}</span>
      <b>Test mail login</b>
      <span>{Object.values(TEST_LOGIN).join(' · ')}</span>
    </div>
  );
}

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside data-testid="dev-panel" style={styles.panel}>
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)} style={styles.tab}>
        Dev
      </button>
      {isOpen && <Readings />}
    </aside>
  );
}

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    left: '50%',
    translate: '-50%',
    display: 'grid',
    justifyItems: 'center',
    font: '13px sans-serif',
  },
  tab: {
    padding: '0 8px',
    border: 0,
    borderRadius: '0 0 6px 6px',
    background: color.tile,
    color: color.secondary,
    font: '9px sans-serif',
  },
  readings: {
    display: 'grid',
    gap: 6,
    width: 300,
    padding: 16,
    border: `1px solid ${color.fieldBorder}`,
    borderRadius: 12,
    background: color.page,
    whiteSpace: 'pre-line',
  },
} satisfies Record<string, CSSProperties>;
