/** Assembly data that contradicts the sections of its pattern. */
export class AssemblyError extends Error {
  readonly pieceName: string;

  constructor(pieceName: string, message: string) {
    super(message);
    this.name = 'AssemblyError';
    this.pieceName = pieceName;
  }
}
