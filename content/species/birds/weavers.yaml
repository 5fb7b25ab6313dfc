- id: southern-masked-weaver
  commonName: Southern Masked Weaver
  scientificName: Ploceus velatus
  afrikaansName: Swartkeelgeelvink
  otherNames: [Masked Weaver, African Masked Weaver]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [yellow, black, green, brown]
  habitats: [woodland, camp, riverine, grassland, mopane, water, thicket]
  activity: day
  similarSpecies: [lesser-masked-weaver, village-weaver]
  feeding: >-
    Eats seeds, insects, flower parts and nectar, as well as crumbs in camps.
  behaviour: >-
    Each male weaves a succession of nests and hangs beneath them, fluttering and swizzling. He
    tears down any that the females reject.
  habitat: >-
    Open savanna, with or without water nearby.
  conservation: >-
    Has spread into arid regions thanks to farm dams and planted trees.
  fieldNotes: >-
    Breeding males have red eyes, pinkish legs, a greenish back and a black mask that crosses the
    forehead. Lesser Masked has pale eyes, and Village a blotched back. Females and winter males are
    dull olive. Widespread, nesting from September.

- id: lesser-masked-weaver
  commonName: Lesser Masked Weaver
  scientificName: Ploceus intermedius
  afrikaansName: Kleingeelvink
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: xs
  colours: [yellow, black, green]
  habitats: [riverine, camp, woodland, water]
  activity: day
  similarSpecies: [southern-masked-weaver, village-weaver]
  feeding: >-
    Gleans caterpillars and other insects from the canopy, and takes nectar and some seeds.
  behaviour: >-
    Breeds in busy colonies of rather untidy nests, each with a short entrance spout. Diederik
    Cuckoos loiter nearby.
  habitat: >-
    Thorn trees and reeds near water, and camp buildings.
  conservation: >-
    Often nests close to people, which may shield its colonies from predators.
  fieldNotes: >-
    Whitish eyes and blue-grey legs separate it from the other masked weavers, and the male's black
    extends well on to the crown. Females are yellower than their relatives. Colonies are active in
    spring and summer at several camps, including Lower Sabie.

- id: village-weaver
  commonName: Village Weaver
  scientificName: Ploceus cucullatus
  afrikaansName: Bontrugwewer
  otherNames: [Spotted-backed Weaver]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [yellow, black, brown, green]
  habitats: [riverine, camp, water, woodland]
  activity: day
  similarSpecies: [southern-masked-weaver, lesser-masked-weaver]
  feeding: >-
    Feeds in flocks on grass seeds and insects, using a notably heavy bill.
  behaviour: >-
    Dozens of males display at once under their nests, so that the whole tree seems to shiver and
    sizzle.
  habitat: >-
    Trees and reeds overhanging rivers and dams.
  conservation: >-
    Numerous enough to damage grain crops in many parts of Africa.
  fieldNotes: >-
    The breeding male's back is boldly mottled black and yellow, and his yellow crown reaches right
    to the bill, unlike Southern Masked Weaver's. Both have red eyes. Common along the main rivers,
    with summer colonies at Lake Panic and Sunset Dam.

- id: spectacled-weaver
  commonName: Spectacled Weaver
  scientificName: Ploceus ocularis
  afrikaansName: Brilwewer
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [yellow, green, black]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [southern-masked-weaver, african-golden-weaver]
  feeding: >-
    Searches bark, creepers and curled leaves for insects and spiders.
  behaviour: >-
    Lives in lasting pairs rather than colonies, and weaves a single neat nest with a long entrance
    tube. The call is a descending tee-tee-tee-tee.
  habitat: >-
    Riverine thickets and well-wooded gardens.
  conservation: >-
    Takes little grain, and so escapes the persecution suffered by other weavers.
  fieldNotes: >-
    Yellow with a plain green back, a slim black bill and a black streak through the pale eye; males
    add a black bib. It keeps these colours all year, unlike the masked weavers. Regular in Skukuza
    and other riverside camps.

- id: african-golden-weaver
  commonName: African Golden Weaver
  scientificName: Ploceus xanthops
  afrikaansName: Goudwewer
  otherNames: [Holub's Golden Weaver, Golden Weaver, Large Golden Weaver]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [yellow, green]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [spectacled-weaver, village-weaver]
  feeding: >-
    Takes insects, fruit, seeds and nectar from tall waterside growth.
  behaviour: >-
    Nests alone or in very small groups, hanging a bulky, loosely woven ball from reeds or a branch
    over the water. The song is a harsh chatter that runs into drawn-out squeaks and swizzles.
  habitat: >-
    Lush stream banks with reeds and bushes.
  conservation: >-
    Uncommon and local in South Africa, where it needs well-vegetated wetlands.
  fieldNotes: >-
    A large golden weaver with a heavy black bill, pale yellow eyes and an orange tinge to the
    male's throat. It has neither a mask nor spectacles. Scarce; search the Sabie and Crocodile
    rivers in the south-west in summer.

- id: red-headed-weaver
  commonName: Red-headed Weaver
  scientificName: Anaplectes rubriceps
  afrikaansName: Rooikopwewer
  scientificSynonyms: [Anaplectes melanotis]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: xs
  colours: [red, white, yellow, grey, brown, orange]
  habitats: [woodland, mopane, camp, riverine]
  activity: day
  similarSpecies: [black-collared-barbet, red-billed-quelea]
  feeding: >-
    Picks insects and spiders from leaves, often dangling upside down to reach them.
  behaviour: >-
    Builds with pliable twigs and leaf stalks instead of grass, producing a rough nest with a long
    spout, often on a baobab or under eaves.
  habitat: >-
    Broad-leaved woodland with tall trees.
  conservation: >-
    Thinly distributed, but faithful to nest sites where it is left undisturbed.
  fieldNotes: >-
    The breeding male has a scarlet head and breast and a white belly. Females and winter males are
    yellow-headed; the slender orange-red bill separates all from other weavers. Nests from spring
    in several camps; try Pretoriuskop and Letaba.

- id: thick-billed-weaver
  commonName: Thick-billed Weaver
  scientificName: Amblyospiza albifrons
  afrikaansName: Dikbekwewer
  otherNames: [Grosbeak Weaver]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, black, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [red-billed-buffalo-weaver]
  feeding: >-
    Cracks hard seeds and the stones of small fruits with its enormous bill.
  behaviour: >-
    The male slings an exceptionally fine, tidy dome between two upright reeds. Outside the breeding
    season flocks move into the trees.
  habitat: >-
    Bulrush and reed beds in summer, and riverine forest in winter.
  conservation: >-
    Has expanded its range by colonising reedy ponds in towns.
  fieldNotes: >-
    Males are dark chocolate with white spots on the forehead and wing; females are heavily streaked
    below. The buffalo weaver has a slimmer, red bill. A scarce but widespread resident; check
    reedbeds, such as those at Lake Panic, in spring and summer.

- id: red-billed-buffalo-weaver
  commonName: Red-billed Buffalo Weaver
  scientificName: Bubalornis niger
  afrikaansName: Buffelwewer
  otherNames: [Buffalo Weaver]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, red, white, brown]
  habitats: [woodland, grassland, camp, mopane]
  activity: day
  similarSpecies: [thick-billed-weaver]
  feeding: >-
    Walks over trampled ground with starlings, picking up insects and seeds.
  behaviour: >-
    Colonies share huge, many-chambered heaps of thorny sticks, on which large raptors sometimes
    nest. Two males may cooperate to hold one group of chambers.
  habitat: >-
    Dry savanna with big trees and heavily grazed grass.
  conservation: >-
    Benefits from concentrations of game or cattle, and will also build on pylons and windmills.
  fieldNotes: >-
    A large black weaver with a red bill and white flecks in the wing; females are browner and
    mottled. Thick-billed Weaver's bill is dark. Look around Satara and at Sunset Dam from September
    to April; most birds disperse in winter.

- id: white-browed-sparrow-weaver
  commonName: White-browed Sparrow-Weaver
  scientificName: Plocepasser mahali
  afrikaansName: Koringvoël
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, white]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [yellow-throated-petronia]
  feeding: >-
    Forages on bare ground for harvester termites and seeds, rolling over small stones and dung.
  behaviour: >-
    Groups build untidy straw bundles, mostly on one side of a thorn tree. Sleeping nests have two
    entrances, and breeding nests only one.
  habitat: >-
    Dry thornveld and mopane with sparse grass.
  conservation: >-
    Plentiful and spreading in the drier west of the country.
  fieldNotes: >-
    Brown and white, with a very broad white eyebrow and a white rump that is obvious in flight; the
    petronia's rump is brown. Rare and very local in Kruger, and most likely in the dry country of
    the far north.

- id: red-billed-quelea
  commonName: Red-billed Quelea
  scientificName: Quelea quelea
  afrikaansName: Rooibekkwelea
  otherNames: [Quelea]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, red, black, pink, yellow]
  habitats: [grassland, woodland, mopane, water, thicket, riverine]
  activity: day
  similarSpecies: [southern-red-bishop, pin-tailed-whydah]
  feeding: >-
    Eats grass seeds, the flock rolling forward as birds at the back leapfrog those in front.
  behaviour: >-
    Swarms twist like smoke on their way to drink. Breeding colonies cover whole tracts of thornveld
    and attract eagles and storks.
  habitat: >-
    Grassy thorn savanna and plains.
  conservation: >-
    Probably the most numerous wild bird on Earth, despite the killing of millions to protect crops.
  fieldNotes: >-
    Small and streaky, with a red bill that female bishops lack. Breeding males have a black or
    white mask in a pink or straw surround, and nesting females turn yellow-billed. Most spectacular
    on the eastern plains late in a wet summer.

- id: southern-red-bishop
  commonName: Southern Red Bishop
  scientificName: Euplectes orix
  afrikaansName: Rooivink
  otherNames: [Red Bishop]
  category: bird
  family: Ploceidae
  iucn: LC
  gbifTaxonKey: 2494088
  sizeClass: xs
  colours: [red, black, orange, brown]
  habitats: [water, grassland, riverine]
  activity: day
  similarSpecies: [yellow-crowned-bishop, red-billed-quelea]
  feeding: >-
    Feeds on grass seeds, adding insects while there are young in the nest.
  behaviour: >-
    The male fluffs himself into a ball and buzzes over his patch of reeds like a bumblebee,
    courting several females in turn.
  habitat: >-
    Reedbeds and tall grass close to water.
  conservation: >-
    Abundant in grain-growing districts, where it is sometimes treated as a pest.
  fieldNotes: >-
    Breeding males are vivid scarlet with a black face and belly. Females and winter males are
    streaky brown, with a horn-coloured bill unlike a quelea's. A widespread but uncommon resident,
    noticed at reedbeds from December to March and scattering into the bush in winter.

- id: yellow-crowned-bishop
  commonName: Yellow-crowned Bishop
  scientificName: Euplectes afer
  afrikaansName: Goudgeelvink
  otherNames: [Golden Bishop]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: xs
  colours: [yellow, black, brown]
  habitats: [water, grassland]
  activity: day
  similarSpecies: [southern-red-bishop, southern-masked-weaver]
  feeding: >-
    Takes small seeds from standing grasses and from damp ground.
  behaviour: >-
    Appears wherever rain has flooded the grass, the males whirring about with their golden back
    feathers puffed up. Each weaves several oval nests among stems standing in shallow water.
  habitat: >-
    Seasonal marshes and waterlogged grassland.
  conservation: >-
    Drainage of shallow vleis removes nesting sites, but it is quick to find new ones.
  fieldNotes: >-
    The tiny breeding male has a brilliant yellow crown and rump and a black face and belly; masked
    weavers are yellow beneath. Other plumages are streaky, with a bold eyebrow. Erratic, visiting
    pans on the eastern plains in very wet summers.

- id: white-winged-widowbird
  commonName: White-winged Widowbird
  scientificName: Euplectes albonotatus
  afrikaansName: Witvlerkflap
  otherNames: [White-winged Widow]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white, yellow, brown]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [fan-tailed-widowbird, red-collared-widowbird]
  feeding: >-
    Strips seeds from grass heads, and catches termites when they swarm.
  behaviour: >-
    Breeding males spread their tails on top of tall stems and chase one another across the grass.
    In winter they flock with queleas.
  habitat: >-
    Rank grass in open savanna and along drainage lines.
  conservation: >-
    Uses old fields and road verges, with numbers closely following the rainfall.
  fieldNotes: >-
    The male is black, with yellow shoulders, white wing patches, a pale bluish bill and a broad,
    medium-length tail. Fan-tailed Widowbird has red shoulders. Females are streaky brown. The
    park's commonest widowbird, obvious on the eastern plains from December to March.

- id: red-collared-widowbird
  commonName: Red-collared Widowbird
  scientificName: Euplectes ardens
  afrikaansName: Rooikeelflap
  otherNames: [Red-collared Widow]
  category: bird
  family: Ploceidae
  iucn: LC
  gbifTaxonKey: 2494098
  sizeClass: xs
  otherSizeClass: s
  colours: [black, red, brown]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [white-winged-widowbird, long-tailed-paradise-whydah]
  feeding: >-
    Eats the seeds of tall grasses, together with small insects and a little nectar.
  behaviour: >-
    The male cruises slowly over his territory with his tail spread and drooping. Females prefer the
    males with the longest tails.
  habitat: >-
    Long grass on hillsides and in bushy clearings.
  conservation: >-
    Common in higher-rainfall country, wherever grass is left unburnt through the summer.
  fieldNotes: >-
    Breeding males are wholly black except for a narrow red crescent on the throat, with a long,
    floppy tail and no colour in the wing. Females are buff-breasted. An uncommon but widespread
    resident, seen most in the south and in wet summers.

- id: fan-tailed-widowbird
  commonName: Fan-tailed Widowbird
  scientificName: Euplectes axillaris
  afrikaansName: Kortstertflap
  otherNames: [Red-shouldered Widow, Red-shouldered Widowbird]
  category: bird
  family: Ploceidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, red, orange, brown]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [white-winged-widowbird, red-collared-widowbird]
  feeding: >-
    Gathers grass seeds on or near the ground, and takes some caterpillars and termites.
  behaviour: >-
    Males patrol with slow, exaggerated wingbeats, flaring their shoulder patches to warn off
    rivals. The tail is spread only in display. Each male weaves several nest frames, which his
    mates then line.
  habitat: >-
    Marshes and tall, damp grassland.
  conservation: >-
    Has adapted to sugar cane and irrigated pasture beyond the park's southern border.
  fieldNotes: >-
    A short-tailed black widowbird with scarlet shoulders edged in buff, and none of the
    White-winged's white. Males keep the red patch when they turn brown in winter. Uncommon; look in
    wet grass near the Crocodile River during summer.
