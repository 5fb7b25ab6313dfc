- id: cape-starling
  commonName: Cape Starling
  scientificName: Lamprotornis nitens
  afrikaansName: Kleinglansspreeu
  otherNames: [Cape Glossy Starling, Glossy Starling, Red-shouldered Glossy Starling]
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [blue, green, black, purple]
  habitats: [woodland, camp, mopane, grassland, riverine, thicket, rocky]
  activity: day
  similarSpecies: [greater-blue-eared-starling, burchells-starling]
  feeding: >-
    Runs about after insects, and takes fruit, aloe nectar and any crumbs within reach.
  behaviour: >-
    Breeds in tree holes, often with earlier offspring helping, and calls a slurred, rolling note as
    it flies. In winter families merge into flocks that warble together from shady trees.
  habitat: >-
    Most kinds of savanna, and camp grounds.
  conservation: >-
    Common and adaptable, although handouts at picnic sites make it a pest and do it no good.
  fieldNotes: >-
    Shining blue-green with orange-yellow eyes. The head is evenly coloured, without the dark ear
    patch of Greater Blue-eared Starling, and the flanks are not violet. Found throughout the park
    in all seasons.

- id: greater-blue-eared-starling
  commonName: Greater Blue-eared Starling
  scientificName: Lamprotornis chalybaeus
  afrikaansName: Groot-blouoorglansspreeu
  otherNames: [Greater Blue-eared Glossy Starling, Glossy Starling]
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [blue, green, purple, black]
  habitats: [camp, woodland, mopane, riverine, grassland, thicket]
  activity: day
  similarSpecies: [cape-starling, burchells-starling]
  feeding: >-
    Eats figs and berries in the trees and hunts insects on the ground.
  behaviour: >-
    Gathers in flocks after breeding and roosts communally. Its whining, nasal squee-aar is the
    quickest clue to its identity. Pairs nest in tree cavities, where Great Spotted Cuckoos
    sometimes parasitise them.
  habitat: >-
    Open woodland and mopane with tall trees.
  conservation: >-
    Has a limited range in South Africa, with Kruger as a stronghold.
  fieldNotes: >-
    Even more brilliant than Cape Starling, with a blackish patch behind the eye, a royal blue and
    violet belly and two rows of dark wing spots. Crowds round the tables at Tshokwane, Satara and
    other stops all year.

- id: burchells-starling
  commonName: Burchell's Starling
  scientificName: Lamprotornis australis
  afrikaansName: Grootglansspreeu
  otherNames: [Burchell's Glossy Starling]
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: m
  colours: [blue, purple, green, black]
  habitats: [woodland, grassland, camp, riverine, thicket]
  activity: day
  similarSpecies: [mevess-starling, cape-starling]
  feeding: >-
    Strides over open ground for termites, beetles and centipedes, and eats flowers and fruit.
  behaviour: >-
    Flies heavily on broad, rounded wings and sings a throaty jumble of squeaks and croaks from a
    high branch.
  habitat: >-
    Open savanna with big knob thorns and short grass.
  conservation: >-
    Nearly confined to southern Africa, and dependent on large trees for nest holes.
  fieldNotes: >-
    The biggest glossy starling, long-legged, with dark eyes in a black mask and a broad, rounded
    tail. Meves's is slighter, with a long tapering tail. Common all year in the centre and south,
    notably around Satara.

- id: mevess-starling
  commonName: Meves's Starling
  scientificName: Lamprotornis mevesii
  afrikaansName: Langstertglansspreeu
  otherNames: [Long-tailed Starling, Long-tailed Glossy Starling, Meves's Long-tailed Starling]
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [blue, purple, black, green]
  habitats: [riverine, mopane, woodland, camp]
  activity: day
  similarSpecies: [burchells-starling]
  feeding: >-
    Feeds on bare ground, taking termites, beetles and fallen fruit, sometimes at the feet of
    elephants.
  behaviour: >-
    Small, chattering parties trail from tree to tree, and nest in cavities in baobabs and other old
    trunks.
  habitat: >-
    Floodplain woodland with fever trees, baobabs and tall mopane.
  conservation: >-
    In South Africa it is limited to the Limpopo valley, where irrigation farming competes for its
    habitat.
  fieldNotes: >-
    Dark-eyed like Burchell's Starling, but smaller-bodied and with a much longer, pointed tail.
    Resident only in the far north, where it is easy to see along the Luvuvhu River roads at Pafuri.

- id: violet-backed-starling
  commonName: Violet-backed Starling
  scientificName: Cinnyricinclus leucogaster
  afrikaansName: Witborsspreeu
  otherNames: [Plum-coloured Starling, Amethyst Starling]
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [purple, white, brown]
  habitats: [woodland, riverine, camp]
  activity: day
  feeding: >-
    Feeds in the treetops on berries, figs and mistletoe, and hawks winged termites.
  behaviour: >-
    Seldom comes to the ground. Pairs line their nest hole with fresh green leaves, and flocks of
    one sex form after breeding.
  habitat: >-
    Broad-leaved woodland and riverine trees.
  conservation: >-
    Still common, but must compete for cavities with resident birds that claim them first.
  fieldNotes: >-
    The male is iridescent violet, shifting to plum or copper, with a pure white belly, unlike any
    other starling. Females are brown above and heavily streaked below. Present from October to
    April, and numerous around Pretoriuskop and Skukuza.

- id: wattled-starling
  commonName: Wattled Starling
  scientificName: Creatophora cinerea
  afrikaansName: Lelspreeu
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: s
  colours: [grey, white, black, yellow, tan]
  habitats: [grassland, woodland, mopane]
  activity: day
  feeding: >-
    Walks among grazing herds for grasshoppers, and also eats fruit and nectar.
  behaviour: >-
    Highly nomadic, it builds colonies of thorny nests wherever insects are swarming and deserts
    them if the food runs out.
  habitat: >-
    Short grassland and open thorn savanna.
  conservation: >-
    Once a great follower of locust swarms, it has managed well since these were controlled.
  fieldNotes: >-
    Pale grey-buff with black wings and tail and a whitish rump, which separates it from other
    flocking birds of its size. Breeding males have a bare yellow and black head with dangling
    wattles. Erratic; look near buffalo and zebra on the central plains.

- id: red-winged-starling
  commonName: Red-winged Starling
  scientificName: Onychognathus morio
  afrikaansName: Rooivlerkspreeu
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: m
  colours: [black, brown, orange, red, grey]
  habitats: [rocky, camp, riverine]
  activity: day
  similarSpecies: [common-myna]
  feeding: >-
    Takes fruit, nectar, insects and lizards, and sometimes picks ticks from klipspringers.
  behaviour: >-
    Pairs stay together for years, call with sweet, drawn-out whistles and dive at anyone who nears
    the nest. They build a bowl of mud and grass on a sheltered ledge and use it season after
    season.
  habitat: >-
    Cliffs, koppies and buildings that offer similar ledges.
  conservation: >-
    Has moved successfully into cities by treating buildings as rock faces.
  fieldNotes: >-
    Glossy black and long-tailed, with chestnut flight feathers that glow when it flies; females
    have grey heads. A myna shows white in the wing. Resident at Olifants and Mopani camps and
    around rocky hills elsewhere.

- id: common-myna
  commonName: Common Myna
  scientificName: Acridotheres tristis
  afrikaansName: Indiese Spreeu
  otherNames: [Indian Myna, Indian Mynah]
  category: bird
  family: Sturnidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, black, yellow, white]
  habitats: [camp]
  activity: day
  similarSpecies: [red-winged-starling]
  feeding: >-
    Struts over lawns and paving for insects, fruit and discarded food.
  behaviour: >-
    Lives in noisy, assertive pairs that nest in roofs and tree holes and join communal roosts at
    night.
  habitat: >-
    Towns, villages and other built-up places, rarely undisturbed bush.
  conservation: >-
    An invasive species from Asia that competes with native hole-nesters, and is unwelcome in the
    park.
  fieldNotes: >-
    Brown with a black head and a yellow bill, eye patch and legs; big white wing patches show in
    flight. No native starling has this pattern. First seen in Kruger in 2000, it is spreading
    through the camps, with most records at Letaba, Mopani and Shingwedzi.

- id: red-billed-oxpecker
  commonName: Red-billed Oxpecker
  scientificName: Buphagus erythrorynchus
  afrikaansName: Rooibekrenostervoël
  otherNames: [Tickbird]
  scientificSynonyms: [Buphagus erythroryncha, Buphagus erythrorhynchus]
  category: bird
  family: Buphagidae
  iucn: LC
  sizeClass: s
  colours: [brown, red, yellow, tan]
  habitats: [woodland, grassland, mopane, riverine, thicket, water]
  activity: day
  similarSpecies: [yellow-billed-oxpecker]
  feeding: >-
    Combs through the coats of mammals with a scissoring bill for ticks, and also drinks blood from
    wounds.
  behaviour: >-
    Clings on with sharp claws and a stiff tail, hissing when alarmed. It lines its nest hole with
    hair plucked from its hosts.
  habitat: >-
    Savanna wherever there is large game.
  conservation: >-
    Arsenic cattle dips eliminated it from many farms, but safer products have allowed a return.
  fieldNotes: >-
    Olive-brown, with an all-red bill and a fleshy yellow ring round the eye. The rump matches the
    back, unlike Yellow-billed Oxpecker's. Common everywhere, all year, on impala, giraffe and kudu.

- id: yellow-billed-oxpecker
  commonName: Yellow-billed Oxpecker
  scientificName: Buphagus africanus
  afrikaansName: Geelbekrenostervoël
  category: bird
  family: Buphagidae
  iucn: LC
  sizeClass: s
  colours: [brown, yellow, red, tan]
  habitats: [mopane, woodland, grassland]
  activity: day
  similarSpecies: [red-billed-oxpecker]
  feeding: >-
    Plucks ticks from thinly haired animals with a pecking action, preferring buffalo and giraffe.
  behaviour: >-
    Groups stay with a herd all day and sometimes sleep on their hosts. Several adults help to feed
    each brood.
  habitat: >-
    Woodland and plains used by big buffalo herds.
  conservation: >-
    Died out in South Africa in the early twentieth century, then recolonised Kruger unaided from
    about 1979.
  fieldNotes: >-
    The heavy bill is yellow with a red tip, the rump is pale, and there is no yellow eye ring as in
    Red-billed Oxpecker. Check buffalo from Letaba northwards; it is scarcer but spreading in the
    south.
