import { CellError } from '../cells/cellError';
import { InputError, type Problem } from '../problems';
import type { Field, Label } from './guideFields';

type FieldParser<Value> = (text: string) => Value;

/** Reads the fields of one guide file, and collects every problem with its line. */
export class FieldReader {
  private readonly file: string;
  private readonly problems: Problem[] = [];

  constructor(file: string) {
    this.file = file;
  }

  /** Reports `message` at the line of `field`, or at the first line. */
  reportProblem(field: Field | undefined, message: string): void {
    const lineNumber = field?.lineNumber ?? 1;
    this.problems.push({ file: this.file, lineNumber, message });
  }

  parseField<Value>(
    field: Field,
    parse: FieldParser<Value>,
  ): Value | undefined {
    try {
      return parse(field.text);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      this.reportProblem(field, error.message);
      return undefined;
    }
  }

  readOptional<Value>(
    fields: Field[],
    label: Label,
    parse: FieldParser<Value>,
  ): Value | undefined {
    const [field, duplicate] = fields.filter((other) => other.label === label);
    if (duplicate) {
      this.reportProblem(
        duplicate,
        `"${label}:" is already on line ${field?.lineNumber}. Remove one of the two, or add the "Step:" line that is missing between them.`,
      );
    }
    return field?.text ? this.parseField(field, parse) : undefined;
  }

  readRequired<Value>(
    fields: Field[],
    label: Label,
    parse: FieldParser<Value>,
  ): Value | undefined {
    const field = fields.find((other) => other.label === label);
    if (!field) {
      this.reportProblem(
        fields[0],
        `A "${label}:" line is missing here. Add it.`,
      );
    } else if (field.text === '') {
      this.reportProblem(field, `Nothing follows "${label}:". Fill it in.`);
    }
    return this.readOptional(fields, label, parse);
  }

  /** Throws an InputError if any problem was reported. */
  assertNoProblems(): void {
    if (this.problems.length > 0) {
      throw new InputError(this.problems);
    }
  }
}
