/** Removes `element` if `elements` contains it, and appends it otherwise. */
export function toggleElement<Element>(elements: readonly Element[], element: Element): Element[] {
  return elements.includes(element)
    ? elements.filter((candidate) => candidate !== element)
    : [...elements, element];
}

/** Like `Array.find`, but visits `startIndex`, `startIndex + step` and so on. */
export function findFromIndex<Element>(
  elements: readonly Element[],
  startIndex: number,
  predicate: (element: Element) => boolean,
  step = 1,
): Element | undefined {
  for (let index = startIndex; index in elements; index += step) {
    const element = elements[index] as Element;
    if (predicate(element)) return element;
  }
  return undefined;
}
