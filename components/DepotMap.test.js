import { screen } from '@testing-library/react-native';

import { DepotMap } from './DepotMap';
import { renderScreen } from '../test/renderScreen';

const depot = { name: 'Riverside', lat: -33.8, lng: 151, radius_m: 300 };

async function readSceneJson(props) {
  await renderScreen(() => <DepotMap {...props} />);
  return (await screen.findByTestId('map-scene')).props.children;
}

it.each([
  [{ lat: -33.794, lng: 151.008 }, '1.0 km north-east'],
  [{ lat: -33.809, lng: 151 }, '1.0 km south'],
  [{ lat: -33.8, lng: 150.989 }, '1.0 km west'],
])('labels a pin at %j as %s', async (position, expected) => {
  const sceneJson = await readSceneJson({ depot, check: { ...position, distance_m: 1000 } });

  expect(JSON.parse(sceneJson).pin.label).toBe(expected);
});

it('passes a depot name with markup as text', async () => {
  const name = "</script><b>$'";

  const sceneJson = await readSceneJson({ depot: { ...depot, name } });

  expect(sceneJson).not.toContain('<');
  expect(JSON.parse(sceneJson).depot.label).toBe(name);
});
