import PlacementFigure from './PlacementFigure';

/** A small body with one sensor's place marked. */
export default function SlotFigure({ slot, style }) {
  return (
    <PlacementFigure
      seenFrom={slot === 'pelvis' ? 'back' : 'front'}
      marks={{ [slot]: { color: 'accent' } }}
      style={style}
    />
  );
}
