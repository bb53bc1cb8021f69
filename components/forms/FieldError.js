import { use, useEffect, useRef } from 'react';

import { RevealContext } from '../../contexts/RevealContext.js';
import useAnnouncement from '../../hooks/display/useAnnouncement.js';
import Caption from '../ui/Caption.js';

export default function FieldError({ message, isCentered }) {
  const view = useRef(null);
  const reveal = use(RevealContext);
  useAnnouncement(message);
  useEffect(() => {
    if (message) reveal(view.current);
  }, [message, reveal]);

  if (!message) return null;
  return (
    <Caption ref={view} role="alert" icon="alert-circle" tone="danger" isCentered={isCentered}>
      {message}
    </Caption>
  );
}
