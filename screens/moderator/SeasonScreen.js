import DateTimeField from '../../components/forms/DateTimeField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import Type from '../../components/ui/Type.js';
import { seasonSchema } from '../../functions/domain/seasonSchema.js';
import useEditor from '../../hooks/forms/useEditor.js';
import { saveSeason } from '../../services/moderation.js';
import { usePhaseStore } from '../../stores/phase.js';

export default function SeasonScreen() {
  const { season } = usePhaseStore();
  const { form, submit } = useEditor({
    schema: seasonSchema,
    defaultValues: season,
    save: (values) => saveSeason(values).then(() => ({ message: 'The season is saved.' })),
  });

  return (
    <Frame
      eyebrow="Moderator"
      title={`Season ${season.year}`}
      footer={<SubmitButton form={form} submit={submit} title="Save" />}
    >
      <Page>
        <Type tone="muted">
          Voting closes when live reports start. For a rain date, move the night, and every phone
          follows.
        </Type>
        <DateTimeField form={form} name="votingOpensAt" label="Voting opens" />
        <DateTimeField
          form={form}
          name="liveStartsAt"
          label="Live reports start"
          carries="liveEndsAt"
        />
        <DateTimeField form={form} name="liveEndsAt" label="Live reports end" />
      </Page>
    </Frame>
  );
}
