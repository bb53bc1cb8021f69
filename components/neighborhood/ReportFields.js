import { NOTE_LIMIT } from '../../functions/domain/note.js';
import { REPORT_QUESTIONS } from '../../functions/domain/report.js';
import { textLength } from '../../functions/domain/text.js';
import QuestionField from '../forms/QuestionField.js';
import TextField from '../forms/TextField.js';

export default function ReportFields({ form }) {
  return (
    <>
      {REPORT_QUESTIONS.map((name) => (
        <QuestionField key={name} form={form} name={name} />
      ))}
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="About the area, never a house"
        asideFor={(note) => `${textLength(note)} / ${NOTE_LIMIT}`}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
    </>
  );
}
