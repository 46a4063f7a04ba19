import PlacementFigure, { MARK_LOOKS } from './PlacementFigure';

/** A small body with one sensor's place marked. */
export default function SlotFigure({ slot, style }) {
  return (
    <PlacementFigure
      seenFrom={slot === 'pelvis' ? 'back' : 'front'}
      marks={{ [slot]: { ...MARK_LOOKS.plain, scale: 1.25 } }}
      style={style}
    />
  );
}
