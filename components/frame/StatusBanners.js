import OfflineBanner from '../feedback/OfflineBanner.js';
import UnsentNotice from '../outbox/UnsentNotice.js';

export default function StatusBanners({ style }) {
  return (
    <>
      <OfflineBanner style={style} />
      <UnsentNotice style={style} />
    </>
  );
}
