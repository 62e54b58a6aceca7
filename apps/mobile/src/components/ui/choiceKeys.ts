/** A phone's own keyboard handling needs no help. */
export function choiceKeys(_choose: () => void, _arrowsChoose: boolean): object {
  return {};
}
