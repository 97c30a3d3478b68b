import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useEffect, useState } from 'react';

dayjs.extend(relativeTime);

function timeAgo(iso: string, now: number): string {
  const time = dayjs(iso);
  if (dayjs(now).diff(time, 'minute') < 1) return 'Just now';
  if (dayjs(now).diff(time, 'week') >= 1) return time.format('D MMM YYYY');
  return time.from(now).replace(/^an? /, '1 ');
}

/** "Just now", "5 minutes ago", and the date once it is a week old. It keeps up with the clock. */
export function useTimeAgo(iso: string): string {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);
  return timeAgo(iso, now);
}
