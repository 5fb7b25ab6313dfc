- id: black-collared-barbet
  commonName: Black-collared Barbet
  scientificName: Lybius torquatus
  afrikaansName: Rooikophoutkapper
  category: bird
  family: Lybiidae
  iucn: LC
  sizeClass: s
  colours: [red, black, yellow, brown]
  habitats: [woodland, riverine, camp, thicket]
  activity: day
  similarSpecies: [crested-barbet, acacia-pied-barbet, red-headed-weaver]
  feeding: >-
    Swallows figs and berries whole, later bringing up the stones, and feeds insects to its chicks.
  behaviour: >-
    Pairs bob and bow as they sing a ringing too-puddly, too-puddly, each bird supplying part of the
    phrase.
  habitat: >-
    Woodland and riverine bush with fruiting trees.
  conservation: >-
    The holes it chisels in dead branches later house many other species.
  fieldNotes: >-
    A stout bird with a bright red face and throat bordered by a black collar, a yellowish belly and
    a heavy black bill. Red-headed Weaver has a slim red bill. Resident in most camps, and
    especially common in the south.

- id: crested-barbet
  commonName: Crested Barbet
  scientificName: Trachyphonus vaillantii
  afrikaansName: Kuifkophoutkapper
  otherNames: [Levaillant's Barbet]
  category: bird
  family: Lybiidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [yellow, black, red, white, orange]
  habitats: [woodland, camp, riverine, mopane, thicket, rocky, grassland]
  activity: day
  similarSpecies: [black-collared-barbet]
  feeding: >-
    Bounces over the ground after insects and snails, and eats fruit and occasionally eggs.
  behaviour: >-
    The male trills on and on like a muffled alarm clock. It is fiercely aggressive near its nest
    hole, even towards squirrels and snakes.
  habitat: >-
    Woodland with termite mounds and thickets, and camp grounds.
  conservation: >-
    Has extended its range through gardens, where it readily uses nesting logs.
  fieldNotes: >-
    A scruffy patchwork of yellow flecked with red, with a black crest and a white-spotted black
    chest band and wings. No other barbet here is crested. Tame and easy to see at camps and picnic
    sites all year.

- id: acacia-pied-barbet
  commonName: Acacia Pied Barbet
  scientificName: Tricholaema leucomelas
  afrikaansName: Bonthoutkapper
  otherNames: [Pied Barbet]
  scientificSynonyms: [Lybius leucomelas]
  category: bird
  family: Lybiidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white, red, yellow]
  habitats: [woodland, thicket]
  activity: day
  similarSpecies: [yellow-fronted-tinkerbird, black-collared-barbet]
  feeding: >-
    Eats mistletoe berries, figs, aloe nectar and insects, sometimes hanging upside down to reach
    them.
  behaviour: >-
    Calls with a nasal toot like a toy trumpet, or a soft series of hoots. It sleeps in a tree hole
    throughout the year.
  habitat: >-
    Dry thornveld and open scrubby woodland.
  conservation: >-
    Alien trees have allowed it to colonise grassland and fynbos regions.
  fieldNotes: >-
    Black above with yellow flecks, and white below, with a red forehead, a yellow and white eyebrow
    and a black bib. The tinkerbird is much smaller and has no bib. A fairly sparse resident, most
    regular in the drier central and northern parts.

- id: yellow-fronted-tinkerbird
  commonName: Yellow-fronted Tinkerbird
  scientificName: Pogoniulus chrysoconus
  afrikaansName: Geelblestinker
  otherNames: [Yellow-fronted Tinker Barbet]
  category: bird
  family: Lybiidae
  iucn: LC
  sizeClass: xs
  colours: [yellow, black, white]
  habitats: [woodland, camp, rocky]
  activity: day
  similarSpecies: [acacia-pied-barbet]
  feeding: >-
    Depends heavily on mistletoe fruit, wiping the sticky seeds on to branches where they take root.
  behaviour: >-
    Repeats a single pop-pop-pop for minutes at a time through the heat of the day, turning its head
    so that the sound is hard to place.
  habitat: >-
    Broad-leaved woodland and wooded hillsides.
  conservation: >-
    Its welfare is bound up with that of the mistletoes it plants.
  fieldNotes: >-
    Tiny, with a streaked black and white back, lemon underparts and a yellow or orange spot on the
    forehead. Acacia Pied Barbet has a black throat. Listen in treetops around Pretoriuskop,
    Berg-en-Dal and Punda Maria in any season.

- id: greater-honeyguide
  commonName: Greater Honeyguide
  scientificName: Indicator indicator
  afrikaansName: Grootheuningwyser
  category: bird
  family: Indicatoridae
  iucn: LC
  sizeClass: s
  colours: [brown, grey, white, black, yellow]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [lesser-honeyguide]
  feeding: >-
    Digests beeswax, and also eats bee grubs and flying insects.
  behaviour: >-
    Leads people to wild hives with an insistent chatter. It lays in the nests of hoopoes and
    bee-eaters, and its hatchling kills the other chicks.
  habitat: >-
    Open woodland and riverine trees.
  conservation: >-
    Not at risk, but the guiding habit is fading where people no longer gather wild honey.
  fieldNotes: >-
    The male has a pink bill, black throat and white ear patch; females are plain and juveniles
    yellow-breasted. All are larger than Lesser Honeyguide. Males call "vic-torr" from the same
    trees year after year, mostly in spring and summer.

- id: lesser-honeyguide
  commonName: Lesser Honeyguide
  scientificName: Indicator minor
  afrikaansName: Kleinheuningwyser
  category: bird
  family: Indicatoridae
  iucn: LC
  sizeClass: xs
  colours: [grey, green, brown]
  habitats: [woodland, riverine, camp]
  activity: day
  similarSpecies: [greater-honeyguide, southern-grey-headed-sparrow]
  feeding: >-
    Takes insects from leaves or the air and visits abandoned combs for wax, but does not guide
    people.
  behaviour: >-
    Parasitises barbets, particularly the Black-collared, which chase it furiously whenever it comes
    near their hole.
  habitat: >-
    Woodland, river margins and camps where barbets breed.
  conservation: >-
    Has followed its hosts into towns and is probably commoner than records suggest.
  fieldNotes: >-
    Dull grey with olive wings, a stubby bill and a faint dark moustache. White outer tail feathers,
    obvious in its dipping flight, separate it from sparrows. An unobtrusive resident; investigate
    any commotion among barbets in early summer.

- id: cardinal-woodpecker
  commonName: Cardinal Woodpecker
  scientificName: Dendropicos fuscescens
  afrikaansName: Kardinaalspeg
  category: bird
  family: Picidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, green, white, red, black]
  habitats: [woodland, mopane, riverine, camp, thicket]
  activity: day
  similarSpecies: [golden-tailed-woodpecker, bearded-woodpecker]
  feeding: >-
    Taps rapidly at thin twigs and seed pods for beetle larvae, working branches too slender for
    larger woodpeckers.
  behaviour: >-
    Pairs often join mixed feeding parties, keeping in touch with a high, dry rattle. The drumming
    is quiet and quick.
  habitat: >-
    All kinds of woodland, even low scrub.
  conservation: >-
    Common over much of Africa, and able to nest in quite small dead limbs.
  fieldNotes: >-
    The smallest woodpecker here, with streaked underparts, a barred back and a brown forehead.
    Males have a red hind crown and females a black one. Golden-tailed is bigger and greener. Common
    throughout the park all year.

- id: golden-tailed-woodpecker
  commonName: Golden-tailed Woodpecker
  scientificName: Campethera abingoni
  afrikaansName: Goudstertspeg
  category: bird
  family: Picidae
  iucn: LC
  sizeClass: s
  colours: [green, brown, red, yellow, white]
  habitats: [riverine, woodland, thicket, camp, mopane]
  activity: day
  similarSpecies: [bennetts-woodpecker, cardinal-woodpecker, bearded-woodpecker]
  feeding: >-
    Pecks into branches and licks out ants and their brood with a long, sticky tongue.
  behaviour: >-
    Reveals itself with a single nasal shriek. It often works along the underside of a limb, sidling
    out of sight when watched.
  habitat: >-
    Riverine bush and denser woodland.
  conservation: >-
    Remains common wherever dead branches are left on living trees.
  fieldNotes: >-
    Olive with pale flecks above and heavy dark streaks below, where Bennett's is spotted. Both
    sexes have a red nape; the golden tail is shared by the other species. Resident in well-treed
    camps such as Skukuza and Letaba.

- id: bennetts-woodpecker
  commonName: Bennett's Woodpecker
  scientificName: Campethera bennettii
  afrikaansName: Bennettspeg
  category: bird
  family: Picidae
  iucn: LC
  sizeClass: s
  colours: [green, yellow, brown, red]
  habitats: [woodland, mopane, camp]
  activity: day
  similarSpecies: [golden-tailed-woodpecker]
  feeding: >-
    Feeds mostly on the ground, digging into ant and termite nests and lapping up the occupants.
  behaviour: >-
    Pairs or families hop across short grass and greet each other with excited, bell-like chattering
    and spread wings.
  habitat: >-
    Mature broad-leaved woodland and mopane with open ground beneath.
  conservation: >-
    Patchy in occurrence, and reliant on existing holes more than other woodpeckers are.
  fieldNotes: >-
    The underparts are spotted, not streaked as in Golden-tailed Woodpecker. Males have an entirely
    red crown and moustache; females have a chocolate throat and cheek stripe. Look on the lawns of
    Satara, Letaba and Shingwedzi in any season.

- id: bearded-woodpecker
  commonName: Bearded Woodpecker
  scientificName: Chloropicus namaquus
  afrikaansName: Baardspeg
  scientificSynonyms: [Dendropicos namaquus, Thripias namaquus]
  category: bird
  family: Picidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, black, white, red]
  habitats: [woodland, mopane, riverine, camp]
  activity: day
  similarSpecies: [golden-tailed-woodpecker, cardinal-woodpecker]
  feeding: >-
    Hammers deep into dead wood for the grubs of boring beetles, and sometimes extracts a gecko.
  behaviour: >-
    Both sexes drum loudly on a resonant branch, the roll slowing to a few separate taps that carry
    far across the bush.
  habitat: >-
    Tall woodland with large dead trunks.
  conservation: >-
    Needs big, old trees, in which its abandoned nest holes are later used by owlets and parrots.
  fieldNotes: >-
    Large and dark, with finely barred underparts and bold black stripes on a white face, unlike any
    other local woodpecker. Only males have red on the crown. Listen early in the day near dead
    leadwoods and knob thorns.
