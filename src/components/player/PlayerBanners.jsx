import Notice from '@/components/common/Notice';
import { useIsPracticeUnprotected } from '@/hooks/usePractice';
import { usePracticeState } from '@/hooks/usePracticeState';
import { SLOT_NAMES } from '@/schema/slots';
import { listInWords } from '@/utils/format';
import NoVoiceNotice from './NoVoiceNotice';

const MOST_NAMED = 3;

function nameSensors(slots) {
  if (slots.length === 0) return null;
  if (slots.length > MOST_NAMED) return `${slots.length} sensors`;
  return `${slots.length > 1 ? 'Sensors' : 'Sensor'} ${listInWords(slots.map((slot) => SLOT_NAMES[slot]))}`;
}

export default function PlayerBanners({ practice }) {
  const isUnprotected = useIsPracticeUnprotected();
  const { lost, misplaced, low, isTrunkSwapped, isRadioOff, isVideoUnavailable } = usePracticeState(
    practice,
    (state) => ({
      lost: nameSensors(state.view.sensors.lostSlots),
      misplaced: nameSensors(state.view.sensors.slotsToCheck),
      low: nameSensors(state.view.sensors.lowBatterySlots),
      isTrunkSwapped: state.view.sensors.isTrunkSwapped,
      isRadioOff: state.view.sensors.isRadioOff,
      isVideoUnavailable: state.isVideoUnavailable,
    }),
  );
  const warnings = [
    [
      'bluetooth-outline',
      lost &&
        (isRadioOff ? 'Bluetooth is off — turn it on to reconnect' : `${lost} lost — reconnecting`),
    ],
    [
      'hand-left-outline',
      misplaced && `${misplaced} may have slipped — pause, check and recalibrate`,
    ],
    [
      'swap-vertical-outline',
      isTrunkSwapped && 'Chest and pelvis sensors may be swapped — pause, swap and recalibrate',
    ],
    ['battery-dead-outline', low && `${low} low on battery — charge after class`],
    [
      'save-outline',
      isUnprotected && 'Your phone is out of space — free some up to save this class',
    ],
  ];
  return (
    <>
      {warnings.map(([icon, message]) =>
        message ? (
          <Notice key={icon} role="alert" tone="adjust" icon={icon} message={message} />
        ) : null,
      )}
      {isVideoUnavailable && (
        <Notice role="status" icon="videocam-off-outline" message="Video unavailable offline" />
      )}
      <NoVoiceNotice />
    </>
  );
}
