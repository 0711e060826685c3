import catalog from '../../assets/pictures/catalog.json';

const LOOK_ALIKES = new Map(catalog.map(({ name, lookAlikes = [] }) => [name, lookAlikes]));

export function hasLookAlikes(names: string[]): boolean {
  return names.some((name) => {
    const lookAlikes = LOOK_ALIKES.get(name);
    if (!lookAlikes) throw new Error(`There is no picture named "${name}"`);
    return lookAlikes.some((other) => names.includes(other));
  });
}
