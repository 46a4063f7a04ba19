import PlacementFigure, { MARKER_STYLES } from './PlacementFigure';

/** A small body with one sensor's place marked. */
export default function SlotFigure({ slot, style }) {
  return (
    <PlacementFigure
      seenFrom={slot === 'pelvis' ? 'back' : 'front'}
      marks={{ [slot]: { ...MARKER_STYLES.plain, scale: 1.25 } }}
      style={style}
    />
  );
}
