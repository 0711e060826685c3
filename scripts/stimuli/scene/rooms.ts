import { uniq } from 'es-toolkit';

/** Any of these things would be no surprise at any of these places. */
interface Group {
  things: string[];
  places: string[];
}

export interface Room {
  backdrop: string;
  name: string;
  groups: Group[];
}

/** Right and wrong choices both come from these model-written lists, so common sense cannot tell them apart. */
export const ROOMS: Room[] = [
  {
    backdrop: 'kitchen',
    name: 'The kitchen',
    groups: [
      {
        things: ['kettle', 'teapot', 'soup', 'frying pan', 'pie', 'pancakes'],
        places: ['stove', 'counter', 'table'],
      },
      {
        things: ['kettle', 'teapot', 'salt', 'timer', 'mug', 'candle', 'pitcher'],
        places: ['counter', 'table', 'shelf', 'windowsill'],
      },
      {
        things: ['radio', 'plant', 'jar', 'honey', 'bowl', 'can', 'vase'],
        places: ['fridge', 'counter', 'table', 'shelf', 'windowsill'],
      },
      { things: ['bread', 'pineapple', 'basket'], places: ['fridge', 'counter', 'table', 'shelf'] },
      { things: ['blender', 'coffee maker', 'toaster', 'cake'], places: ['counter', 'table', 'shelf'] },
      {
        things: ['apple', 'pear', 'lemon', 'tomato', 'onion', 'coffee', 'glasses', 'keys'],
        places: ['counter', 'table', 'shelf', 'windowsill'],
      },
      {
        things: ['purse', 'shopping bags', 'basket', 'backpack'],
        places: ['chair', 'table', 'counter', 'under-table', 'rug'],
      },
      { things: ['newspaper', 'hat', 'cap', 'book'], places: ['chair', 'table', 'counter', 'windowsill'] },
      {
        things: ['bucket', 'toolbox', 'sneaker', 'slippers', 'boot', 'dustpan'],
        places: ['under-table', 'rug'],
      },
    ],
  },
  {
    backdrop: 'garden',
    name: 'The garden',
    groups: [
      {
        things: ['watering can', 'bucket', 'basket', 'plant', 'boot', 'toolbox'],
        places: ['path', 'wall', 'tree', 'bench', 'stump', 'wheelbarrow'],
      },
      { things: ['watering can', 'basket', 'plant'], places: ['table'] },
      {
        things: ['hat', 'cap', 'gloves', 'radio', 'book', 'newspaper'],
        places: ['wall', 'tree', 'bench', 'table', 'stump'],
      },
      {
        things: ['coffee', 'mug', 'pitcher', 'sunglasses', 'camera', 'scissors', 'keys', 'binoculars'],
        places: ['wall', 'bench', 'table', 'stump'],
      },
      {
        things: ['apple', 'pear', 'lettuce', 'tomato'],
        places: ['wall', 'bench', 'table', 'stump', 'wheelbarrow'],
      },
      { things: ['soccer ball', 'basketball', 'backpack'], places: ['path', 'tree', 'bench', 'wheelbarrow'] },
    ],
  },
  {
    backdrop: 'living-room',
    name: 'The living room',
    groups: [
      {
        things: ['lamp', 'clock', 'plant', 'radio', 'trophy', 'vase', 'telephone', 'painting'],
        places: ['mantel', 'windowsill', 'piano', 'shelf'],
      },
      { things: ['candle'], places: ['mantel', 'piano', 'shelf'] },
      {
        things: ['candle', 'plant', 'radio', 'vase', 'telephone', 'teapot', 'popcorn'],
        places: ['coffee-table'],
      },
      {
        things: ['mug', 'keys', 'glasses', 'camera'],
        places: ['mantel', 'windowsill', 'piano', 'shelf', 'coffee-table'],
      },
      {
        things: ['book', 'glasses', 'camera', 'remote', 'cell phone', 'wallet', 'newspaper'],
        places: ['sofa', 'armchair', 'coffee-table', 'piano'],
      },
      {
        things: ['purse', 'yarn', 'gift', 'teddy bear', 'laptop', 'book', 'basket'],
        places: ['sofa', 'armchair', 'coffee-table', 'rug'],
      },
      { things: ['hat', 'cap'], places: ['sofa', 'armchair', 'coffee-table', 'piano'] },
      { things: ['slippers', 'shoe', 'backpack'], places: ['rug'] },
    ],
  },
  {
    backdrop: 'market-stall',
    name: 'The market stall',
    groups: [
      {
        things: ['apple', 'pear', 'lemon', 'orange', 'pineapple', 'watermelon', 'grapes', 'strawberry'],
        places: ['counter', 'scale', 'cart', 'barrel', 'crate', 'basket', 'shelf', 'stool'],
      },
      {
        things: [
          'tomato',
          'onion',
          'potato',
          'bell pepper',
          'broccoli',
          'eggplant',
          'carrot',
          'corn',
          'garlic',
        ],
        places: ['counter', 'scale', 'cart', 'barrel', 'crate', 'basket', 'stool'],
      },
      {
        things: ['cheese', 'bread', 'honey', 'pie', 'jar'],
        places: ['counter', 'shelf', 'cart', 'barrel', 'crate'],
      },
      { things: ['cheese'], places: ['scale'] },
      {
        things: ['plant', 'bucket', 'hat', 'cap', 'purse', 'shopping bags', 'radio'],
        places: ['counter', 'cart', 'barrel', 'crate', 'stool'],
      },
      { things: ['hat', 'cap', 'purse', 'scarf', 'garlic', 'grapes', 'apron'], places: ['hook'] },
    ],
  },
  {
    backdrop: 'bedroom',
    name: 'The bedroom',
    groups: [
      {
        things: [
          'alarm clock',
          'lamp',
          'fan',
          'iron',
          'plant',
          'radio',
          'telephone',
          'painting',
          'vase',
          'tissues',
        ],
        places: ['shelf', 'windowsill', 'nightstand', 'dresser'],
      },
      {
        things: ['coffee', 'mug', 'keys', 'lotion', 'camera'],
        places: ['shelf', 'windowsill', 'nightstand', 'dresser'],
      },
      {
        things: ['book', 'glasses', 'cell phone', 'wallet', 'newspaper', 'laptop'],
        places: ['nightstand', 'dresser', 'bed', 'chair'],
      },
      { things: ['hat', 'cap', 'purse'], places: ['bed', 'chair', 'dresser', 'hook', 'shelf'] },
      {
        things: ['teddy bear', 'gift', 'yarn'],
        places: ['bed', 'chair', 'dresser', 'shelf', 'under-bed', 'rug'],
      },
      {
        things: ['backpack', 'briefcase', 'suitcase', 'basket', 'shopping bags', 'socks', 'pillow'],
        places: ['bed', 'chair', 'under-bed', 'rug'],
      },
      { things: ['slippers', 'shoe', 'sneaker', 'high heel', 'book'], places: ['under-bed', 'rug'] },
      { things: ['coat', 'dress', 'sweater', 'scarf', 'backpack'], places: ['hook'] },
    ],
  },
  {
    backdrop: 'cafe',
    name: 'The cafe',
    groups: [
      {
        things: ['cake', 'cupcake', 'pie', 'croissant', 'bagel', 'sandwich', 'salad', 'cheese'],
        places: ['counter', 'table', 'case', 'shelf'],
      },
      {
        things: ['coffee', 'teapot', 'pitcher', 'mug', 'honey', 'salt', 'milk', 'candle', 'plant', 'vase'],
        places: ['counter', 'table', 'shelf', 'windowsill'],
      },
      {
        things: ['newspaper', 'book', 'glasses', 'cell phone', 'wallet', 'keys', 'camera', 'laptop'],
        places: ['counter', 'table', 'stool', 'chair', 'windowsill'],
      },
      { things: ['purse', 'backpack', 'shopping bags'], places: ['stool', 'chair', 'under-table', 'hook'] },
      { things: ['briefcase', 'gift', 'basket', 'teddy bear'], places: ['stool', 'chair', 'under-table'] },
      { things: ['hat', 'cap'], places: ['stool', 'chair', 'table', 'hook', 'windowsill'] },
      { things: ['coat', 'scarf', 'apron'], places: ['hook'] },
    ],
  },
  {
    backdrop: 'garage',
    name: 'The garage',
    groups: [
      {
        things: ['hammer', 'saw', 'wrench', 'screwdriver', 'flashlight', 'scissors'],
        places: ['pegboard', 'workbench', 'shelf', 'stool', 'crate'],
      },
      {
        things: ['toolbox', 'bucket', 'watering can', 'extinguisher', 'basket', 'package', 'fan'],
        places: ['workbench', 'under-workbench', 'shelf', 'cabinet', 'crate'],
      },
      {
        things: ['boot', 'basketball', 'soccer ball', 'ice skate'],
        places: ['under-workbench', 'shelf', 'cabinet', 'crate'],
      },
      {
        things: ['radio', 'light bulb', 'padlock', 'drill', 'tape measure'],
        places: ['workbench', 'shelf', 'cabinet', 'stool', 'crate'],
      },
      {
        things: ['coffee', 'mug', 'cap', 'gloves', 'sunglasses', 'keys', 'newspaper', 'backpack'],
        places: ['car', 'workbench', 'stool', 'crate', 'shelf'],
      },
    ],
  },
  {
    backdrop: 'bathroom',
    name: 'The bathroom',
    groups: [
      { things: ['soap', 'sponge', 'lotion'], places: ['bathtub', 'sink', 'shelf', 'windowsill', 'stool'] },
      {
        things: ['razor', 'lipstick', 'comb', 'hairbrush', 'glasses'],
        places: ['sink', 'shelf', 'windowsill', 'toilet'],
      },
      { things: ['toothbrush', 'toothpaste'], places: ['sink', 'shelf', 'windowsill'] },
      {
        things: ['toilet paper', 'candle', 'plant', 'tissues', 'lotion'],
        places: ['toilet', 'shelf', 'windowsill', 'sink', 'stool'],
      },
      {
        things: ['radio', 'book', 'newspaper', 'hair dryer', 'glasses'],
        places: ['hamper', 'stool', 'shelf', 'windowsill'],
      },
      { things: ['bucket', 'basket'], places: ['mat', 'stool', 'hamper'] },
      { things: ['bucket'], places: ['bathtub'] },
      { things: ['socks', 'cap'], places: ['hamper', 'stool', 'mat'] },
      { things: ['slippers', 'flip-flop', 'sneaker'], places: ['mat'] },
      { things: ['sweater', 'dress', 'swimsuit', 'blouse', 'cap', 'purse'], places: ['hook'] },
    ],
  },
  {
    backdrop: 'hallway',
    name: 'The hallway',
    groups: [
      {
        things: ['keys', 'wallet', 'glasses', 'sunglasses', 'cell phone', 'camera', 'flashlight'],
        places: ['shelf', 'table', 'windowsill', 'bench', 'stool'],
      },
      { things: ['lamp', 'clock', 'candle', 'vase'], places: ['shelf', 'table', 'windowsill'] },
      { things: ['plant', 'telephone'], places: ['shelf', 'table', 'windowsill', 'stool'] },
      {
        things: ['newspaper', 'envelope', 'package', 'gift', 'gloves'],
        places: ['doormat', 'table', 'bench', 'stairs', 'stool'],
      },
      {
        things: ['boot', 'shoe', 'sneaker', 'slippers', 'soccer ball'],
        places: ['doormat', 'under-bench', 'stairs', 'bench'],
      },
      {
        things: ['backpack', 'briefcase', 'suitcase', 'shopping bags', 'basket', 'toolbox'],
        places: ['doormat', 'under-bench', 'stairs', 'bench'],
      },
      { things: ['hat', 'cap', 'purse'], places: ['hook', 'shelf', 'bench', 'table', 'stairs', 'stool'] },
      { things: ['coat', 'scarf', 'backpack', 'keys'], places: ['hook'] },
    ],
  },
  {
    backdrop: 'waiting-room',
    name: 'The waiting room',
    groups: [
      {
        things: ['plant', 'telephone', 'radio', 'vase', 'tissues', 'painting'],
        places: ['desk', 'cabinet', 'windowsill', 'shelf', 'table'],
      },
      {
        things: ['coffee', 'mug', 'water bottle', 'apple', 'bell'],
        places: ['desk', 'cabinet', 'windowsill', 'table'],
      },
      {
        things: ['stapler', 'lamp', 'fan', 'laptop', 'folder'],
        places: ['desk', 'cabinet', 'shelf', 'table'],
      },
      { things: ['printer'], places: ['desk', 'cabinet'] },
      {
        things: ['clipboard', 'newspaper', 'book', 'glasses', 'cell phone', 'keys', 'wallet', 'hat', 'cap'],
        places: ['desk', 'sofa', 'chair', 'table', 'windowsill'],
      },
      {
        things: ['purse', 'backpack', 'briefcase', 'shopping bags', 'teddy bear', 'yarn'],
        places: ['sofa', 'chair', 'table', 'rug'],
      },
    ],
  },
];

export function thingsAt({ groups }: Room, place: string): string[] {
  return uniq(groups.filter(({ places }) => places.includes(place)).flatMap(({ things }) => things));
}

export function placesFor({ groups }: Room, thing: string): string[] {
  return uniq(groups.filter(({ things }) => things.includes(thing)).flatMap(({ places }) => places));
}
