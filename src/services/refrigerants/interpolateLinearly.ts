/** `inputs` must be strictly increasing. Returns undefined when `input` is outside them or NaN. */
export function interpolateLinearly(
  inputs: readonly number[],
  outputs: readonly number[],
  input: number,
): number | undefined {
  let lowerIndex = 0;
  let upperIndex = inputs.length - 1;
  const isCovered = input >= inputs[lowerIndex]! && input <= inputs[upperIndex]!;
  if (!isCovered) {
    return undefined;
  }

  while (upperIndex - lowerIndex > 1) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if (inputs[middleIndex]! <= input) {
      lowerIndex = middleIndex;
    } else {
      upperIndex = middleIndex;
    }
  }

  const fraction = (input - inputs[lowerIndex]!) / (inputs[upperIndex]! - inputs[lowerIndex]!);
  return outputs[lowerIndex]! + fraction * (outputs[upperIndex]! - outputs[lowerIndex]!);
}
