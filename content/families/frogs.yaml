- name: Arthroleptidae
  commonName: Tree frogs and squeakers
  notes: >-
    An African family that unites big-eyed tree frogs with tiny leaf-litter squeakers. The southern
    African species lay their eggs in damp soil or litter instead of in water. Tree frog tadpoles
    then wriggle overland to a pool.

- name: Brevicipitidae
  commonName: Rain frogs
  notes: >-
    Round, short-legged burrowers of eastern and southern Africa that walk instead of hopping. They
    appear above ground mainly after rain. There is no free-swimming tadpole, because the young
    complete their development inside jelly capsules in a buried nest.

- name: Bufonidae
  commonName: Toads
  notes: >-
    Stout, toothless, ground-living frogs with dry, warty skin, most with a large poison gland
    behind each eye. They lay their eggs in long strings and visit water chiefly to breed. They do
    not cause warts, but should not be handled.

- name: Hemisotidae
  commonName: Shovel-nosed frogs
  notes: >-
    A small African family with a single genus of smooth, plump burrowers. A hardened snout and
    muscular arms drive them forwards into mud. Eggs are laid in a chamber near a pool, often before
    it fills, and guarded by the female.

- name: Hyperoliidae
  commonName: Reed frogs and kassinas
  notes: >-
    Small, smooth and often brightly patterned frogs that supply much of the sound of an African
    wetland at night. Most climb with adhesive toe discs, though kassinas mainly run on the ground.
    Males have a shield-like gland on the vocal sac.

- name: Microhylidae
  commonName: Rubber frogs and relatives
  notes: >-
    A large tropical family, also called narrow-mouthed frogs, whose members mostly eat ants and
    termites. In southern Africa it is represented by rubber frogs, which advertise toxic skin with
    bright colours. Their tadpoles hang in midwater, filtering food.

- name: Pipidae
  commonName: Platannas
  notes: >-
    Tongueless, wholly aquatic frogs with flattened bodies and powerful webbed hind feet, three toes
    of which bear claws in the African species. The transparent, whiskered tadpoles hover head down
    in shoals and are easily mistaken for small catfish.

- name: Ptychadenidae
  commonName: Grass frogs
  notes: >-
    Mostly sharp-snouted African frogs with parallel skin ridges down the back and very long hind
    legs. They include some of the best jumpers of all amphibians. They breed rapidly in shallow,
    temporary water after rain.

- name: Pyxicephalidae
  commonName: Bullfrogs, river frogs and relatives
  notes: >-
    A family found only south of the Sahara, ranging from fingernail-sized cacos to bullfrogs
    weighing over a kilogram. Its members look so unlike one another that their kinship was
    recognised only through genetic studies.

- name: Rhacophoridae
  commonName: Foam nest frogs
  notes: >-
    A mainly Asian family of tree frogs with just a few African species. Many lay their eggs in a
    whipped foam that dries to a crust, shielding them from sun and from predators in the water
    beneath.
