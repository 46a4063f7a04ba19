export default function StoreControls({ storeBridge, userId }) {
  return (
    <fieldset>
      <legend>Store</legend>
      <button onClick={() => storeBridge.expire(userId)}>Let the subscription expire</button>
    </fieldset>
  );
}
