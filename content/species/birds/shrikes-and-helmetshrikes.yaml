- id: magpie-shrike
  commonName: Magpie Shrike
  scientificName: Lanius melanoleucus
  afrikaansName: Langstertlaksman
  otherNames: [Long-tailed Shrike, African Long-tailed Shrike]
  scientificSynonyms: [Urolestes melanoleucus, Corvinella melanoleuca]
  category: bird
  family: Laniidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [black, white]
  habitats: [grassland, woodland, mopane, thicket]
  activity: day
  similarSpecies: [long-tailed-paradise-whydah, pin-tailed-whydah, fork-tailed-drongo]
  feeding: >-
    Drops from a thorn bush on to large insects, lizards and sometimes mice.
  behaviour: >-
    Lives in groups that whistle to one another with liquid, squealing notes and help the dominant
    pair to feed its young.
  habitat: >-
    Open knob thorn savanna with short grass.
  conservation: >-
    Has declined in places as open parkland has been cleared or choked by bush.
  fieldNotes: >-
    Black with white wing markings and a very long, trailing tail. Breeding whydahs are far smaller
    and have pale bellies. Common all year, sitting in scattered parties on bush tops around Satara
    and along the eastern plains.

- id: southern-white-crowned-shrike
  commonName: Southern White-crowned Shrike
  scientificName: Eurocephalus anguitimens
  afrikaansName: Kremetartlaksman
  otherNames: [White-crowned Shrike]
  category: bird
  family: Laniidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [white, brown, grey, black]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [white-crested-helmetshrike, lesser-grey-shrike]
  feeding: >-
    Scans from an outer branch and flies down for caterpillars, beetles and termites.
  behaviour: >-
    Small groups share a territory and a single neat nest bound with cobweb. They fly on quivering
    wings, with bleating calls.
  habitat: >-
    Dry woodland with tall trees and little undergrowth.
  conservation: >-
    Almost restricted to southern Africa, and dependent on park-like stands of mature trees.
  fieldNotes: >-
    Thickset, with a white crown and breast, a black mask and an ashy-brown back. Helmetshrikes are
    smaller, with yellow eyes and pied wings. An uncommon but conspicuous resident, found throughout
    the park's drier woodlands.

- id: red-backed-shrike
  commonName: Red-backed Shrike
  scientificName: Lanius collurio
  afrikaansName: Rooiruglaksman
  category: bird
  family: Laniidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, grey, white, black]
  habitats: [woodland, grassland, thicket, mopane]
  activity: day
  similarSpecies: [lesser-grey-shrike, southern-fiscal]
  feeding: >-
    Pounces on beetles, grasshoppers and wasps from a low perch, occasionally spiking a surplus on
    thorns.
  behaviour: >-
    Each bird holds its own small summer territory, with females tending to keep to thicker bush
    than males.
  habitat: >-
    Open thornveld with scattered shrubs.
  conservation: >-
    Lost as a regular breeder in Britain, and reduced elsewhere in Europe by the removal of hedges.
  fieldNotes: >-
    The male has a grey head, black mask and chestnut back; Lesser Grey Shrike's back is grey.
    Females are brown, with fine scalloping below. Very common on roadside bushes from November
    until its abrupt departure in early April.

- id: lesser-grey-shrike
  commonName: Lesser Grey Shrike
  scientificName: Lanius minor
  afrikaansName: Gryslaksman
  category: bird
  family: Laniidae
  iucn: LC
  sizeClass: s
  colours: [grey, black, white]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [red-backed-shrike, southern-fiscal, southern-white-crowned-shrike]
  feeding: >-
    Eats beetles above all, watching for them from the highest twig available.
  behaviour: >-
    Solitary and generally silent here. Practically the whole world population leaves Eurasia to
    spend these months in southern Africa's thornveld.
  habitat: >-
    Dry, open plains dotted with low thorn trees.
  conservation: >-
    Its European range has shrunk eastwards as large insects have become scarce on farmland.
  fieldNotes: >-
    Clean grey above and white or faintly pink below, with a black mask. The forehead is black in
    breeding plumage, but often grey in young and moulting birds. It is larger and more upright than
    Red-backed Shrike. Look on the plains around Satara from November to April.

- id: southern-fiscal
  commonName: Southern Fiscal
  scientificName: Lanius collaris
  afrikaansName: Fiskaallaksman
  otherNames: [Common Fiscal, Fiscal Shrike, Jackie Hangman, Butcherbird]
  category: bird
  family: Laniidae
  iucn: LC
  sizeClass: s
  colours: [black, white]
  habitats: [grassland]
  activity: day
  similarSpecies: [southern-boubou, lesser-grey-shrike]
  feeding: >-
    Kills insects, lizards and small birds with its hooked bill, and hangs them on thorns for later.
  behaviour: >-
    Perches boldly in the open and drives other birds from its patch with grating calls.
  habitat: >-
    Short, open grassland with a few trees or posts.
  conservation: >-
    Very common in farmland and towns on higher ground, where fences serve as perches and larders.
  fieldNotes: >-
    Black above and white below, with a white V across the back and a long, narrow tail. Southern
    Boubou skulks and has buff flanks. Scarce in Kruger, and seen mostly along the south-western
    edge in winter.

- id: white-crested-helmetshrike
  commonName: White-crested Helmetshrike
  scientificName: Prionops plumatus
  afrikaansName: Withelmlaksman
  otherNames: [White Helmetshrike, White Helmet-shrike]
  category: bird
  family: Vangidae
  iucn: LC
  sizeClass: s
  colours: [white, black, grey, yellow]
  habitats: [woodland, mopane, thicket, riverine, camp]
  activity: day
  similarSpecies: [retzs-helmetshrike, southern-white-crowned-shrike]
  feeding: >-
    Combs trunks, leaves and the ground for caterpillars, moths and spiders.
  behaviour: >-
    Always in a close-knit flock, whose members drift one after another between trees, snapping
    their bills, and all attend a single nest. At night they sleep pressed together in a row on one
    branch.
  habitat: >-
    Bushwillow and mopane woodland, spreading into thornveld in winter.
  conservation: >-
    Groups need large, continuous territories and fade from fragmented woodland.
  fieldNotes: >-
    Pied, with a grey head, a bristly forehead, orange legs and a yellow wattle round each yellow
    eye. Retz's Helmetshrike is black-breasted. Common all year; when one floats across the road,
    wait for the rest to follow.

- id: retzs-helmetshrike
  commonName: Retz's Helmetshrike
  scientificName: Prionops retzii
  afrikaansName: Swarthelmlaksman
  otherNames: [Red-billed Helmetshrike]
  category: bird
  family: Vangidae
  iucn: LC
  sizeClass: s
  colours: [black, brown, red]
  habitats: [riverine, woodland, mopane]
  activity: day
  similarSpecies: [white-crested-helmetshrike]
  feeding: >-
    Gleans insects and spiders from the upper branches, generally higher than its white relative.
  behaviour: >-
    Cooperative groups move through the canopy with rolling, grating calls. They are the local host
    of the rare Thick-billed Cuckoo.
  habitat: >-
    Tall riverine trees and mature broad-leaved woodland.
  conservation: >-
    Within South Africa it is largely a Lowveld bird, with much of its habitat inside reserves.
  fieldNotes: >-
    Black with a browner back, a white vent and tail tips, and a red bill, legs and eye wattles.
    White-crested Helmetshrike is white below. An uncommon, wandering resident; try tall trees along
    the Sabie and Luvuvhu and at Pretoriuskop.
