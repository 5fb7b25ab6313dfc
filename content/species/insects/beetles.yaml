- id: copper-dung-beetle
  commonName: Copper Dung Beetle
  scientificName: Kheper nigroaeneus
  afrikaansName: Miskruier
  otherNames: [Large copper dung beetle, Dung roller, Scarab]
  scientificSynonyms: [Scarabaeus nigroaeneus]
  category: insect
  family: Scarabaeidae
  sizeClass: s
  otherSizeClass: m
  colours: [black, brown, red, purple]
  habitats: [woodland, grassland, mopane, camp]
  activity: day
  similarSpecies: [flattened-giant-dung-beetle]
  feeding: >-
    Adults strain the nutritious liquid from fresh dung; each grub eats a buried ball from the
    inside.
  behaviour: >-
    The male rolls a ball backwards, steering by the sun, often with the female riding on it. She
    stays underground to tend their single offspring.
  habitat: >-
    Savanna with large herbivores and soil soft enough to dig.
  conservation: >-
    Plentiful in reserves, while residues of livestock medicines harm dung beetles on farms.
  fieldNotes: >-
    Domed and dark with a coppery or purplish sheen, and a toothed, shovel-like head. The flattened
    giant is broader and dull black. Busy on roads after summer rain, so avoid driving over elephant
    droppings.

- id: flattened-giant-dung-beetle
  commonName: Flattened Giant Dung Beetle
  scientificName: Pachylomera femoralis
  otherNames: [Giant dung beetle]
  scientificSynonyms: [Pachylomerus femoralis]
  category: insect
  family: Scarabaeidae
  sizeClass: m
  colours: [black, grey]
  habitats: [woodland, grassland, mopane, camp]
  activity: day
  similarSpecies: [copper-dung-beetle, armoured-darkling-beetle]
  feeding: >-
    Homes in on fresh dung of many kinds, and is also attracted to carrion and fallen fruit.
  behaviour: >-
    Pushes or rolls rough lumps of dung to a tunnel dug close by. Rivals are flipped away with its
    enormous forelegs.
  habitat: >-
    Woodland on deep sand.
  conservation: >-
    Locally common, but patchily distributed because it avoids clay soils.
  fieldNotes: >-
    About 5 cm long, matt black and noticeably flat, with a very wide thorax and swollen, spiny
    front legs that the copper dung beetle lacks. Listen for its droning flight and crash landing on
    summer days, wherever elephant dung lies on sandy ground.

- id: derbys-flower-beetle
  commonName: Derby's Flower Beetle
  scientificName: Dicronorhina derbyana
  otherNames: [Giant emerald fruit chafer, Derby's fruit chafer]
  scientificSynonyms: [Dicronorrhina derbyana]
  category: insect
  family: Scarabaeidae
  sizeClass: m
  otherSizeClass: s
  colours: [green, white, red]
  habitats: [woodland, riverine, camp]
  activity: day
  feeding: >-
    Laps sap from wounded trees and burrows into ripe fruit. The grubs grow in rotting vegetation
    and old dung.
  behaviour: >-
    Males use a T-shaped horn to lever each other off feeding spots. It flies noisily in hot
    sunshine with its wing cases closed.
  habitat: >-
    Riverine trees and well-grown woodland.
  conservation: >-
    Popular with collectors and widely bred in captivity; wild populations have not been measured.
  fieldNotes: >-
    Glittering emerald, sometimes shot with red, with chalk-white stripes edging the thorax and wing
    cases. At around 4 cm it dwarfs most other green chafers. Inspect sap flows on camp trees
    between December and April.

- id: armoured-darkling-beetle
  commonName: Armoured Darkling Beetle
  scientificName: Anomalipus elephas
  otherNames: [Large armoured darkling beetle]
  category: insect
  family: Tenebrionidae
  sizeClass: m
  otherSizeClass: s
  colours: [black, grey, brown]
  habitats: [woodland, mopane, grassland, camp]
  activity: both
  similarSpecies: [flattened-giant-dung-beetle, oogpister-beetle]
  feeding: >-
    Scavenges dead leaves and other plant debris, while its wiry larvae feed in the soil.
  behaviour: >-
    Flightless and slow, it trusts to an exceptionally hard shell, which also cuts water loss. It
    shelters under logs through the worst heat.
  habitat: >-
    Dry bushveld, on the ground beneath trees and shrubs.
  conservation: >-
    Its status has not been studied, but beetles that cannot fly are slow to recolonise cleared
    land.
  fieldNotes: >-
    Dull black and often dusty, with a broad, shield-like thorax, deeply ribbed wing cases and
    toothed forelegs. Beaded antennae separate it from dung beetles, whose antennae end in clubs.
    Plods across camp paths on summer evenings.

- id: oogpister-beetle
  commonName: Oogpister Beetle
  scientificName: Anthia thoracica
  afrikaansName: Oogpister
  otherNames: [Two-spotted ground beetle, Predatory ground beetle]
  category: insect
  family: Carabidae
  sizeClass: m
  colours: [black, white, yellow]
  habitats: [woodland, grassland, mopane, camp]
  activity: both
  similarSpecies: [armoured-darkling-beetle, velvet-ant]
  warning: >-
    Sprays acid accurately for about 30 cm, burning skin and endangering the eyes, and can bite
    hard. Keep your face and hands away. Rinse with plenty of clean water, and get medical help at
    once if the spray reaches the eyes.
  feeding: >-
    Runs down ants, grasshoppers and other insects and slices them up with sickle-shaped jaws.
  behaviour: >-
    Cannot fly, but strides about boldly, squirting acid from its rear at attackers. Young bushveld
    lizards copy the look and gait of such beetles.
  habitat: >-
    Bare, sandy ground in open savanna.
  conservation: >-
    Widespread in southern and eastern Africa, and avoided by most predators.
  fieldNotes: >-
    About 5 cm long and black, with a cream or yellow patch on each side of the thorax and a thin
    white rim to the wing cases. It is leggier and far quicker than a darkling beetle. Often crosses
    roads and campsites in summer.

- id: cmr-blister-beetle
  commonName: CMR Blister Beetle
  scientificName: Hycleus oculatus
  otherNames: [CMR beetle, CMR bean beetle]
  scientificSynonyms: [Mylabris oculata]
  category: insect
  family: Meloidae
  sizeClass: s
  otherSizeClass: m
  colours: [black, yellow, red, orange]
  habitats: [woodland, grassland, camp, mopane]
  activity: day
  similarSpecies: [lunate-ladybird]
  warning: >-
    Poisonous: its body fluid contains cantharidin, which blisters skin and can kill if swallowed.
    Do not touch or crush it, and keep children away. Wash skin after contact, and get emergency
    medical help at once if one is swallowed or the fluid enters an eye.
  feeding: >-
    Adults chew the petals of thorn trees, hibiscus and morning glories. The larvae live underground
    on grasshopper eggs.
  behaviour: >-
    Feeds in full view, often in groups, and flies slowly, since few predators will touch it.
  habitat: >-
    Wherever shrubs and herbs are in bloom.
  conservation: >-
    Common enough to be a garden pest, though its young help to limit grasshopper numbers.
  fieldNotes: >-
    A long, soft-bodied black beetle with broad yellow bands, sometimes reddish, two yellow shoulder
    spots and orange antennae. Similarly coloured fruit chafers are squarer and hard-shelled. The
    initials recall the colours of the Cape Mounted Rifles. Conspicuous on roadside flowers from
    November to April.

- id: giant-longhorn-beetle
  commonName: Giant Longhorn Beetle
  scientificName: Tithoes confinis
  otherNames: [Giant longhorn, Large brown longhorn]
  scientificSynonyms: [Acanthophorus confinis]
  category: insect
  family: Cerambycidae
  sizeClass: l
  otherSizeClass: m
  colours: [brown, grey, black, red, tan]
  habitats: [woodland, riverine, camp, mopane]
  activity: night
  feeding: >-
    The huge grubs tunnel through dead and dying trunks, taking years to mature. Adults eat little.
  behaviour: >-
    Hides by day and flies heavily after dark in search of a mate, often blundering into lamps.
  habitat: >-
    Woodland with large old trees and fallen timber.
  conservation: >-
    Depends on dead wood, which is left to rot in the park but gathered for fuel outside it.
  fieldNotes: >-
    As long as a finger, dark reddish brown with patches of greyish down, a spiny thorax and massive
    curved jaws. Long, jointed antennae distinguish it from other big beetles. Found below camp
    lights on summer nights; it can draw blood, so keep fingers clear.

- id: lunate-ladybird
  commonName: Lunate Ladybird
  scientificName: Cheilomenes lunata
  otherNames: [Lunate ladybug, Lunate lady beetle]
  category: insect
  family: Coccinellidae
  sizeClass: xs
  colours: [red, black, yellow, orange]
  habitats: [grassland, woodland, camp, riverine]
  activity: day
  similarSpecies: [cmr-blister-beetle]
  feeding: >-
    Both the adults and their spiky, black and pale larvae devour aphids on soft shoots and grasses.
  behaviour: >-
    Lays clusters of yellow eggs beside aphid colonies. If attacked it leaks bitter yellow fluid
    from its leg joints.
  habitat: >-
    Fresh growth in grassland, bush and gardens.
  conservation: >-
    A valued native pest controller, which now faces competition from the invasive harlequin
    ladybird in parts of South Africa.
  fieldNotes: >-
    A glossy dome about 7 mm long, with red or yellow blotches and crescents divided by a black
    network, instead of the usual black dots. Search new leaves and milkweed plants in camps during
    spring and summer.
