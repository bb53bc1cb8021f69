import { readSettings } from '../../api/settings.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import useAction from '../../hooks/useAction.js';
import Caption from '../ui/Caption.js';
import LinkRows from '../ui/LinkRows.js';
import MenuRow from '../ui/MenuRow.js';
import Section from '../ui/Section.js';

const POLICY_LINKS = [
  { icon: 'lock-closed', title: 'Privacy', params: { slug: 'privacy' } },
  { icon: 'document-text', title: 'Terms', params: { slug: 'terms' } },
  { icon: 'help-circle', title: 'Deleting your data', params: { slug: 'delete-data' } },
].map((link) => ({ ...link, screen: 'Policy' }));

export default function AboutSection() {
  const { writeEmail } = useAdapters();
  const { contactEmail, version } = readSettings();
  const [contact] = useAction(() => writeEmail(contactEmail));
  return (
    <Section title="About">
      <LinkRows links={POLICY_LINKS} />
      <MenuRow icon="mail" title="Contact us" detail={contactEmail} onPress={contact} />
      <Caption isCentered>Porchglow {version} · Beta</Caption>
    </Section>
  );
}
