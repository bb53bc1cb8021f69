import useAnnouncement from '../../hooks/useAnnouncement.js';
import Caption from '../ui/Caption.js';

export default function FieldError({ message, isCentered }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Caption role="alert" icon="alert-circle" tone="danger" isCentered={isCentered}>
      {message}
    </Caption>
  );
}
