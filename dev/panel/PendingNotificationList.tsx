import { SECOND_MS } from '@/models/dates';
import { type ReactNode, useEffect, useState } from 'react';

import type { PendingNotification } from '../browser/browserNotifier';

export function PendingNotificationList(): ReactNode {
  const [notifications, setNotifications] = useState<PendingNotification[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const intervalId = setInterval(
      () => setNotifications(window.foalwardDev.getPendingNotifications()),
      SECOND_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>Pending notifications ({notifications.length})</summary>
      {isOpen && (
        <ol>
          {notifications.map(({ id, fireAt, title }) => (
            <li key={id}>
              {new Date(fireAt).toLocaleString()} <strong>{title}</strong>
            </li>
          ))}
        </ol>
      )}
    </details>
  );
}
