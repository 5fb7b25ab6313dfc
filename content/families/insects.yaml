- name: Apidae
  commonName: Honey bees and carpenter bees
  notes: >-
    Long-tongued, hairy bees that rear their young on pollen and nectar and pollinate many bushveld
    trees. A few live in great colonies, but most nest alone. Only females can sting, since the
    sting is a modified egg-laying tube.

- name: Carabidae
  commonName: Ground beetles
  notes: >-
    Long-legged, fast-running predators with prominent jaws and thread-like antennae. Many of the
    large African species have fused wing cases and cannot fly. Pale spots on a black body warn of
    the burning chemicals that they can spray.

- name: Cerambycidae
  commonName: Longhorn beetles
  notes: >-
    Elongated beetles whose antennae may exceed the length of the body. Their larvae bore through
    wood, opening dead trees to fungi and leaving tunnels that bees and geckos later occupy. Many
    adults squeak when seized.

- name: Chlorocyphidae
  commonName: Jewel damselflies
  notes: >-
    Stocky damselflies of running water in the Old World tropics, with a projecting snout and a
    short, stout abdomen. The brilliantly coloured males perform hovering contests and courtship
    displays. Females are mostly dull.

- name: Cicadidae
  commonName: Cicadas
  notes: >-
    Sap-sucking bugs whose males are among the loudest of all insects, each species with its own
    song. Nymphs dig with enlarged forelegs and climb out for a final moult, leaving split, empty
    skins clinging to bark.

- name: Coccinellidae
  commonName: Ladybirds
  notes: >-
    Small, rounded beetles whose bright patterns advertise a bitter taste. Most prey on aphids and
    scale insects, both as larvae and as adults, though some eat leaves. Markings can vary greatly
    within a single species.

- name: Culicidae
  commonName: Mosquitoes
  notes: >-
    Slender flies with scaly wings and a long piercing proboscis. Only females take blood, and only
    a minority of species carry human disease. The wriggling aquatic larvae are food for fish,
    dragonfly nymphs and many other animals.

- name: Erebidae
  commonName: Owlet, tiger and fruit moths
  notes: >-
    One of the largest moth families, ranging from drab, bark-patterned fruit feeders to gaudy,
    distasteful tiger moths. Ears on the thorax let them detect the calls of bats and swerve or drop
    out of the way.

- name: Formicidae
  commonName: Ants
  notes: >-
    Social insects with elbowed antennae and a narrow waist, features that separate them from
    termites. The workers are all wingless females. Ants turn soil, bury seeds and prey on other
    insects on an enormous scale in the savanna.

- name: Gomphidae
  commonName: Clubtails
  notes: >-
    Dragonflies with widely separated eyes and, usually, a swollen tip to the abdomen. Most are
    patterned in yellow or green and black and live along rivers. Their larvae typically lie buried
    in sand or silt.

- name: Hodotermitidae
  commonName: Harvester termites
  notes: >-
    A small, ancient family of dry-country termites whose workers have functional eyes and gather
    grass above ground. They digest it with the help of microbes in the gut, and neither grow fungus
    nor raise large mounds.

- name: Hymenopodidae
  commonName: Flower mantises
  notes: >-
    Ornate mantises, many with lobed legs, a crest on the head and colours that match petals or dead
    leaves. The disguise hides them from birds and prey alike. Newly hatched young are often black
    and resemble ants.

- name: Libellulidae
  commonName: Skimmers and dropwings
  notes: >-
    The largest dragonfly family, containing most of the red and blue species seen at waterholes.
    The eyes meet on top of the head and the wings are held open at rest. Females and young males
    are usually a cryptic yellow-brown.

- name: Lycaenidae
  commonName: Blues, coppers and hairtails
  notes: >-
    Small butterflies, often iridescent above and finely patterned below, many with delicate tails
    on the hindwings. The caterpillars frequently supply ants with sweet secretions in return for
    protection.

- name: Mantidae
  commonName: Praying mantises
  notes: >-
    Ambush hunters with a mobile, triangular head and spiny forelegs held folded as if in prayer.
    They judge distance with binocular vision and strike in a fraction of a second. None is venomous
    or dangerous to people.

- name: Meloidae
  commonName: Blister beetles
  notes: >-
    Soft-bodied, narrow-necked beetles that ooze cantharidin, a potent blistering poison, when
    handled. Most carry bold warning colours. Adults eat flowers and leaves, while the larvae
    develop on grasshopper eggs or in the nests of solitary bees.

- name: Mutillidae
  commonName: Velvet ants
  notes: >-
    Hairy, hard-bodied wasps whose wingless females look like ants and deliver a fierce sting. The
    winged, stingless males often look so different that they are hard to match with their mates.
    The larvae are parasites of other wasps and bees.

- name: Notodontidae
  commonName: Prominent and processionary moths
  notes: >-
    Stout, furry, night-flying moths that are better known for their caterpillars. Some of these
    rest in strange, contorted postures, while the processionary kinds live in groups, travel in
    single file and carry irritating hairs.

- name: Nymphalidae
  commonName: Brush-footed butterflies
  notes: >-
    The largest butterfly family, including monarchs, pansies, acraeas and charaxes. They stand on
    four legs, the front pair being reduced to small brushes. Many are bright above and camouflaged
    below, and some are poisonous or mimic those that are.

- name: Papilionidae
  commonName: Swallowtails
  notes: >-
    Large, strong-flying butterflies, many but not all with tails on the hindwings. The caterpillars
    repel enemies with a forked, strong-smelling organ behind the head. Males often crowd together
    on wet sand to drink dissolved salts.

- name: Pieridae
  commonName: Whites, yellows and tips
  notes: >-
    Mostly white or yellow butterflies, often with orange, red or purple wing tips, and the most
    conspicuous family in dry bushveld. Many have distinct wet-season and dry-season forms, and
    several migrate in great numbers.

- name: Pyrgomorphidae
  commonName: Gaudy grasshoppers
  notes: >-
    Slow-moving grasshoppers with conical heads. Most are camouflaged, but the best known feed on
    poisonous plants and advertise the fact with vivid colours. These may release foul froth or
    fluid when disturbed, and are dangerous to any child or pet that eats one.

- name: Reduviidae
  commonName: Assassin bugs
  notes: >-
    Predatory bugs with a narrow head and a short, curved beak that injects paralysing, digestive
    saliva. Many specialise in one kind of prey, such as ants, termites or millipedes. They bite
    painfully if picked up.

- name: Saturniidae
  commonName: Emperor moths
  notes: >-
    Very large, furry moths, usually with an eyespot or clear window on each wing. The adults do not
    feed and live just long enough to breed. Their big, often spiny caterpillars are important food
    for birds, mammals and people.

- name: Scarabaeidae
  commonName: Dung beetles and chafers
  notes: >-
    Sturdy beetles whose antennae end in a fan of scent-detecting plates, and whose larvae are fat,
    C-shaped grubs. Dung beetles bury droppings, enriching the soil and suppressing flies, while
    chafers feed on leaves, flowers, fruit and sap.

- name: Tenebrionidae
  commonName: Darkling beetles
  notes: >-
    Mostly black, hard-shelled and flightless scavengers that are especially varied in the dry parts
    of southern Africa. The family includes the toktokkies, which tap the ground with the abdomen to
    call mates. The larvae resemble mealworms.

- name: Termitidae
  commonName: Mound-building termites and relatives
  notes: >-
    The largest family of termites, which are social relatives of cockroaches and not ants at all.
    Each colony has a king as well as a queen. They recycle much of the savanna's dead plant matter,
    and their mating flights feed countless animals.

- name: Tettigoniidae
  commonName: Bush crickets and katydids
  notes: >-
    Relatives of grasshoppers with very long, fine antennae and ears on their front legs. Males
    sing, mostly at night, by rubbing their forewings together. Many mimic green leaves, while the
    flightless armoured kinds rely on spines.
