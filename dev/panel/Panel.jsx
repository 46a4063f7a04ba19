import { useStore } from 'zustand';
import PractitionerControls from './PractitionerControls';
import SensorControls from './SensorControls';
import SignInControls from './SignInControls';
import StoreControls from './StoreControls';
import { useLatestMail } from './useLatestMail';

const isWide = matchMedia('(min-width: 820px)').matches;

export default function Panel({ services, studio, paymentSheet, storeBridge }) {
  const { offer } = useStore(paymentSheet.store);
  const { account } = useStore(services.auth.store);
  const mail = useLatestMail(!account);
  return (
    <>
      {offer && (
        <fieldset>
          <legend>Local store</legend>
          <p>
            {offer.title}: {offer.priceText}
          </p>
          <button onClick={() => offer.answer('buy')}>Pay</button>
          <button onClick={() => offer.answer('cancel')}>Cancel payment</button>
          <button onClick={() => offer.answer('decline')}>Decline the card</button>
        </fieldset>
      )}
      <details open={isWide}>
        <summary>Dev panel{mail && !account ? ` · latest code ${mail.code}` : ''}</summary>
        <SignInControls
          auth={services.auth}
          studio={studio}
          mail={mail}
          onDemo={({ target }) => (target.closest('details').open = isWide)}
        />
        <PractitionerControls studio={studio} />
        <SensorControls studio={studio} />
        {account && <StoreControls storeBridge={storeBridge} userId={account.userId} />}
      </details>
    </>
  );
}
