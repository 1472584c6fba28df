/** UTF-16 offsets into a string: `start` is inclusive and `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
