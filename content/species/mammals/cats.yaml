- id: lion
  commonName: Lion
  scientificName: Panthera leo
  afrikaansName: Leeu
  otherNames: [African lion]
  scientificSynonyms: [Felis leo, Panthera leo melanochaita]
  category: mammal
  family: Felidae
  iucn: VU
  sizeClass: l
  otherSizeClass: m
  colours: [tan, brown, yellow, black]
  habitats: [grassland, woodland, thicket, mopane, riverine, water, rocky]
  activity: both
  similarSpecies: [leopard]
  feeding: >-
    Buffalo, zebra, wildebeest, giraffe and impala make up most kills in Kruger. Lions also scavenge
    readily and rob other predators.
  behaviour: >-
    Related lionesses hold a territory and raise their cubs together, while coalitions of males come
    and go every few years. They rest for most of the day and hunt after dark.
  habitat: >-
    Anywhere with large prey, and most numerous on the grassy basalt plains.
  conservation: >-
    Gone from most of its former range. Snares, poison and bovine tuberculosis caught from buffalo
    all affect Kruger's prides.
  fieldNotes: >-
    A huge, plain tawny cat with a black tail tuft; males are maned and cubs faintly spotted. Drive
    the tar roads around Satara, Lower Sabie or Crocodile Bridge as the gates open, when prides
    often lie on the warm surface.

- id: leopard
  commonName: Leopard
  scientificName: Panthera pardus
  afrikaansName: Luiperd
  otherNames: [Panther]
  scientificSynonyms: [Felis pardus, Panthera pardus pardus]
  category: mammal
  family: Felidae
  iucn: VU
  sizeClass: m
  colours: [yellow, tan, black, brown, orange]
  habitats: [riverine, woodland, thicket, rocky, mopane, grassland, water]
  activity: both
  similarSpecies: [cheetah, serval]
  feeding: >-
    Mainly impala, stalked to within a few metres, but also duiker, warthog, monkeys and birds.
    Kills are hoisted into trees, away from hyenas.
  behaviour: >-
    Solitary and territorial. Both sexes spray bushes with urine and give a rasping call like a saw
    going through wood.
  habitat: >-
    Riverine bush, drainage lines and koppies, wherever there is cover for a stalk.
  conservation: >-
    Hunted for its skin and killed over livestock, it has lost much of its range. The Sabie River
    supports an unusually dense population.
  fieldNotes: >-
    Powerful and short-legged, with black rosettes on a golden coat; the cheetah has solid spots and
    tear lines. Check big horizontal branches for a dangling tail between Skukuza and Lower Sabie,
    early and late, and stop when impala snort.

- id: cheetah
  commonName: Cheetah
  scientificName: Acinonyx jubatus
  afrikaansName: Jagluiperd
  otherNames: [Hunting leopard]
  scientificSynonyms: [Acinonyx jubatus jubatus]
  category: mammal
  family: Felidae
  iucn: VU
  sizeClass: m
  colours: [tan, yellow, black, brown, orange]
  habitats: [grassland, woodland, mopane, thicket]
  activity: day
  similarSpecies: [leopard, serval]
  feeding: >-
    Runs down impala, steenbok and young antelope in a short sprint, trips them and throttles them.
    It eats fast, before hyenas arrive.
  behaviour: >-
    Hunts by day, when lions are asleep. Females live alone or with cubs, while brothers often stay
    together for life.
  habitat: >-
    Open savanna and lightly wooded plains with room to run.
  conservation: >-
    Only about 7,000 remain in the wild. Lions kill many cubs, and it is the scarcest of Kruger's
    three big cats.
  fieldNotes: >-
    Slim and long-legged, with solid round spots, a small head and black tear lines from eye to
    mouth, which leopards lack. Scan termite mounds and stone signposts north of Crocodile Bridge
    and around Satara in the cool of the morning.

- id: caracal
  commonName: Caracal
  scientificName: Caracal caracal
  afrikaansName: Rooikat
  otherNames: [African lynx, Lynx]
  scientificSynonyms: [Felis caracal, Caracal caracal caracal]
  category: mammal
  family: Felidae
  iucn: LC
  sizeClass: s
  colours: [tan, red, brown, orange]
  habitats: [woodland, grassland, thicket, rocky]
  activity: both
  similarSpecies: [serval, african-wildcat]
  feeding: >-
    Takes hares, rodents, dassies and small antelope, and can leap high enough to bat a flushed
    francolin out of the air.
  behaviour: >-
    A solitary, secretive stalker, mostly abroad at night. Flicks of the boldly marked ears probably
    serve as signals between mother and kittens.
  habitat: >-
    Dry open woodland, scrub and rocky ground.
  conservation: >-
    Common on farmland despite heavy persecution as a sheep killer, yet scarce in Kruger, where
    larger predators keep it in check.
  fieldNotes: >-
    A sturdy, unspotted reddish cat with long black ear tufts and a short tail. No other Kruger cat
    has such tassels. Sightings are rare and brief; the central plains around Satara at dawn or dusk
    offer the best odds.

- id: serval
  commonName: Serval
  scientificName: Leptailurus serval
  afrikaansName: Tierboskat
  scientificSynonyms: [Felis serval]
  category: mammal
  family: Felidae
  iucn: LC
  sizeClass: s
  colours: [yellow, tan, black, brown, orange]
  habitats: [grassland, water, riverine, woodland]
  activity: both
  similarSpecies: [cheetah, leopard, caracal]
  feeding: >-
    A rodent specialist that pinpoints vlei rats and mice by ear, then lands on them with a high,
    arching pounce. Birds and frogs are also caught.
  behaviour: >-
    Hunts alone from dusk into early morning, pausing for minutes at a time to listen.
  habitat: >-
    Tall grassland, vleis and reed beds, and also drier savanna with enough cover.
  conservation: >-
    Secure across Africa, but Near Threatened in South Africa because wetlands are being drained and
    overgrazed.
  fieldNotes: >-
    Knee-high and leggy, with huge oval ears, a short ringed tail and spots that merge into bars on
    the neck. A cheetah is much larger and long-tailed. Try the long grass north of Lower Sabie or
    around Satara on a sunset drive.

- id: african-wildcat
  commonName: African Wildcat
  scientificName: Felis lybica
  afrikaansName: Vaalboskat
  otherNames: [African wild cat]
  scientificSynonyms:
    - Felis silvestris lybica
    - Felis silvestris cafra
    - Felis lybica cafra
    - Felis silvestris
  category: mammal
  family: Felidae
  iucn: LC
  sizeClass: s
  colours: [grey, tan, brown]
  habitats: [grassland, woodland, mopane, thicket, camp]
  activity: night
  similarSpecies: [caracal, common-genet]
  feeding: >-
    Mice and rats are the staple, topped up with birds, lizards, insects and the occasional young
    hare.
  behaviour: >-
    Solitary, stalking and pouncing just like the house cat that descends from it. Days are spent in
    a burrow, thicket or hollow tree.
  habitat: >-
    Most kinds of savanna, given some tall grass or bush to hide in.
  conservation: >-
    Interbreeding with domestic cats is the chief threat, so animals deep inside large parks are
    especially valuable.
  fieldNotes: >-
    Like a pale, long-legged tabby, but with rich reddish backs to the ears, banded legs and a
    dark-tipped tail. It sits very upright. Night drives from Satara often find one crouched on the
    verge, especially when the winter grass is short.
