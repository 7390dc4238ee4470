import type { ContentErrors } from '../../domain/publish/validateDraft';

/** The props of the component that edits one task type's section of the draft. */
export interface SectionProps<Section> {
  section: Section;
  /** The lowest grade among the selected classes. */
  grade: number;
  errors: ContentErrors;
  onChange: (section: Section) => void;
  /** Like `onChange`, but offers Undo when typed input is overwritten. */
  onReplace: (section: Section) => void;
}
