import { Platform } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import { parsePhone, parseWebLink } from '../../functions/domain/contact.js';
import useAction from '../../hooks/useAction.js';
import { directionsLink } from '../../utils/links.js';
import ButtonRow from '../ui/ButtonRow.js';
import Card from '../ui/Card.js';
import { Column, Row } from '../ui/layout.js';
import Pill from '../ui/Pill.js';
import Type from '../ui/Type.js';
import SponsorLogo from './SponsorLogo.js';

/** Contacts are parsed here too, since the moderator's preview passes them as they are typed. */
export default function SponsorCard({ sponsor }) {
  const { dial, openWebsite, openMaps } = useAdapters();
  const [handOff] = useAction((open, target) => open(target));
  const { name, blurb, logoUrl, phone, website, location } = sponsor;

  const contact = (title, icon, open, target) =>
    target && { title, icon, label: `${title}: ${name}`, onPress: () => handOff(open, target) };

  return (
    <Card>
      <Row gap="md">
        <SponsorLogo name={name} logoUrl={logoUrl} />
        <Column fills gap="xs">
          <Type kind="heading">{name}</Type>
          <Row>
            <Pill kind="sponsor" icon="storefront" text="Sponsored" />
          </Row>
        </Column>
      </Row>
      <Type>{blurb}</Type>
      <ButtonRow
        buttons={[
          contact('Call', 'call', dial, phone && parsePhone(phone)),
          contact('Website', 'globe', openWebsite, website && parseWebLink(website)),
          contact(
            'Directions',
            'navigate',
            openMaps,
            location && directionsLink(location, name, Platform.OS),
          ),
        ]}
      />
    </Card>
  );
}
