import { router } from 'expo-router';
import { useState } from 'react';
import Badge from '@/components/common/Badge';
import ErrorNotice from '@/components/common/ErrorNotice';
import Loading from '@/components/common/Loading';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import { useSubscription } from '@/hooks/useAccount';
import { useExport } from '@/hooks/useSessions';
import { isPremium } from '@/schema/subscription';

const EXPORTS = [
  { kind: 'totals', title: 'Session totals', detail: 'CSV, one row for each practice' },
  { kind: 'cuesCsv', title: 'Every cue', detail: 'CSV, pose by pose', premium: true },
  { kind: 'cuesJson', title: 'Everything', detail: 'JSON, in full detail', premium: true },
];

export default function ExportRow() {
  const [isOpen, setOpen] = useState(false);
  const hasPremium = isPremium(useSubscription());
  const exporting = useExport();

  function close() {
    setOpen(false);
    exporting.reset();
  }

  function openPaywall() {
    close();
    router.push('/paywall');
  }

  return (
    <>
      <Row icon="share-outline" title="Export data" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Export data" onClose={close}>
          <ErrorNotice error={exporting.error} />
          {exporting.isPending ? (
            <Loading label="Preparing your file…" />
          ) : (
            <RowGroup>
              {EXPORTS.map(({ kind, premium, ...words }) =>
                premium && !hasPremium ? (
                  <Row key={kind} {...words} onPress={openPaywall}>
                    <Badge icon="lock-closed" label="Premium" />
                  </Row>
                ) : (
                  <Row key={kind} {...words} onPress={() => exporting.mutate(kind)} />
                ),
              )}
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
