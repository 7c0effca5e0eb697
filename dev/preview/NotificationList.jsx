import { format } from 'date-fns/format';

export function NotificationList({ triggers, actionLabel, onAction }) {
  return (
    <ul>
      {triggers.map(({ id, timestamp, title, body }) => (
        <li key={id} title={`${title}\n${body}`}>
          <div>
            {body.split(' — ')[0]}
            <p>{format(timestamp, 'EEE d MMM, HH:mm')}</p>
          </div>
          <button onClick={() => onAction(id)}>{actionLabel}</button>
        </li>
      ))}
    </ul>
  );
}
