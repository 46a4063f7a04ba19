import { useEffect, useState } from 'react';

export async function readLatestMail(to = '') {
  const response = await fetch(`/dev/mail?${new URLSearchParams({ to })}`);
  return (await response.json()).mail;
}

export function useLatestMail(isWanted) {
  const [mail, setMail] = useState(null);
  useEffect(() => {
    if (!isWanted) return;
    const timer = setInterval(
      () => navigator.onLine && readLatestMail().then(setMail, () => {}),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWanted]);
  return mail;
}
