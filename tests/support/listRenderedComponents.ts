import { screen } from '@testing-library/react-native';

function readPropsByInstance() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((instance) => [instance, instance.props]));
}

/**
 * Runs `action` and returns the name of each outermost component that it re-rendered, anywhere in the app.
 * A render creates new elements, so it shows as a new props object on the component's children.
 */
export async function listRenderedComponents(action) {
  const propsBefore = readPropsByInstance();
  await action();
  const renderedInstances = new Set(
    [...readPropsByInstance()]
      .filter(([instance, props]) => props !== propsBefore.get(instance))
      .map(([instance]) => instance.parent),
  );
  const hasRenderedAncestor = ({ parent }) =>
    parent && (renderedInstances.has(parent) || hasRenderedAncestor(parent));
  return [...renderedInstances]
    .filter((instance) => !hasRenderedAncestor(instance))
    .map(({ type }) => type.name);
}
