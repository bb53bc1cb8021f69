import { readSettings } from '../../api/settings.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import Section from '../../components/ui/Section.js';
import Type from '../../components/ui/Type.js';
import { policiesFor } from '../../functions/domain/policies.js';

export default function PolicyScreen({ route }) {
  const { title, sections } = policiesFor(readSettings().contactEmail)[route.params.slug];
  return (
    <Frame eyebrow="Porchglow" title={title}>
      <Page>
        {sections.map(([heading, text]) => (
          <Section key={heading} title={heading}>
            <Type tone="muted" selectable>
              {text}
            </Type>
          </Section>
        ))}
      </Page>
    </Frame>
  );
}
