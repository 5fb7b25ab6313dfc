- id: african-elephant
  commonName: African Elephant
  scientificName: Loxodonta africana
  afrikaansName: Olifant
  otherNames: [African savanna elephant, African bush elephant, Tusker]
  category: mammal
  family: Elephantidae
  iucn: EN
  sizeClass: xl
  colours: [grey, brown]
  habitats: [woodland, mopane, riverine, water, grassland, thicket]
  activity: both
  feeding: >-
    Feeds for most of the day and night: grass in summer, then leaves, bark and roots as the veld
    dries.
  behaviour: >-
    Cows and calves follow an old matriarch, keeping contact with rumbles partly too deep for us to
    hear. Bulls wander alone or in loose groups.
  habitat: >-
    All habitats, gathering along rivers in the dry season.
  conservation: >-
    Ivory poaching has cut numbers across Africa, but Kruger's population has more than trebled
    since culling ended in 1994.
  fieldNotes: >-
    Unmistakable; bulls have rounded foreheads and cows angular ones. Herds drink and bathe from
    late morning along the Letaba, Shingwedzi and Sabie. Never block their path, and keep well back
    from calves and from musth bulls, which have streaming temples and wet hind legs.

- id: white-rhinoceros
  commonName: White Rhinoceros
  scientificName: Ceratotherium simum
  afrikaansName: Witrenoster
  otherNames: [White rhino, Square-lipped rhinoceros]
  scientificSynonyms: [Ceratotherium simum simum]
  category: mammal
  family: Rhinocerotidae
  iucn: NT
  sizeClass: xl
  colours: [grey, brown]
  habitats: [grassland, woodland, water, thicket, mopane]
  activity: both
  similarSpecies: [black-rhinoceros]
  isLocationSensitive: true
  feeding: >-
    A pure grazer, mowing short grass with broad lips and maintaining lawns that other animals
    share.
  behaviour: >-
    Bulls mark territories with large dung middens, while cows and youngsters form small groups.
    Eyesight is poor, but hearing and smell are keen.
  habitat: >-
    Grassy savanna with shade, drinking water and mud for wallowing.
  conservation: >-
    Rescued from near extinction a century ago, then devastated by renewed poaching for horn. Many
    are dehorned for their protection.
  fieldNotes: >-
    Larger than the black rhinoceros, with a wide, square mouth, a neck hump and a long head carried
    low. Calves usually run in front of their mothers. This guide withholds locations: please do not
    share sightings or geotagged photographs.

- id: black-rhinoceros
  commonName: Black Rhinoceros
  scientificName: Diceros bicornis
  afrikaansName: Swartrenoster
  otherNames: [Black rhino, Hook-lipped rhinoceros]
  scientificSynonyms: [Diceros bicornis minor]
  category: mammal
  family: Rhinocerotidae
  iucn: CR
  sizeClass: xl
  colours: [grey, brown, black]
  habitats: [thicket, woodland, water, grassland, mopane]
  activity: both
  similarSpecies: [white-rhinoceros]
  isLocationSensitive: true
  feeding: >-
    Draws twigs into its mouth with a grasping upper lip and clips them at a neat angle. It can eat
    tamboti and euphorbias, which poison many animals.
  behaviour: >-
    Mostly solitary, resting through the heat and browsing from evening to early morning. When
    startled it may charge, snorting, before it knows what disturbed it.
  habitat: >-
    Bush with plenty of low shrubs and shade.
  conservation: >-
    Horn poaching destroyed well over nine-tenths of the population late last century, and recovery
    depends on constant guarding.
  fieldNotes: >-
    Told from the white rhinoceros by a pointed lip, rounder ears, a hollow back and a shorter head
    held high. Calves tend to follow behind. Both species are grey. Keep the place and time of any
    sighting off social media.

- id: hippopotamus
  commonName: Hippopotamus
  scientificName: Hippopotamus amphibius
  afrikaansName: Seekoei
  otherNames: [Hippo, Common hippopotamus]
  category: mammal
  family: Hippopotamidae
  iucn: VU
  sizeClass: xl
  colours: [grey, brown, pink, purple]
  habitats: [water, riverine, grassland]
  activity: both
  feeding: >-
    Leaves the water at dusk to crop short grass with its wide lips, walking several kilometres
    along well-worn paths.
  behaviour: >-
    Pods spend the day submerged in the territory of one bull, honking and grunting. The huge yawn
    displays the tusks as a threat.
  habitat: >-
    Rivers and dams deep enough to cover its easily dried skin.
  conservation: >-
    Hunted elsewhere for meat and ivory teeth. In Kruger, severe droughts kill many as the grazing
    near water runs out.
  fieldNotes: >-
    Often just eyes, ears and nostrils, or a smooth back like a wet boulder. Try Sunset Dam or any
    big river bridge; pods bask ashore in winter. It is fast and very dangerous on land, so never
    get between one and the water.

- id: giraffe
  commonName: Giraffe
  scientificName: Giraffa giraffa
  afrikaansName: Kameelperd
  otherNames: [Southern giraffe, South African giraffe]
  scientificSynonyms:
    - Giraffa camelopardalis
    - Giraffa camelopardalis giraffa
    - Giraffa giraffa giraffa
  category: mammal
  family: Giraffidae
  iucn: VU
  sizeClass: xl
  colours: [brown, tan, orange, yellow, white]
  habitats: [woodland, grassland, thicket, riverine, mopane, water]
  activity: both
  feeding: >-
    Strips leaves from knob thorns, bushwillows and buffalo thorns with a long, dark tongue, and
    chews old bones for minerals.
  behaviour: >-
    Lives in loose, shifting herds. Bulls settle rank by swinging their heads at each other like
    clubs.
  habitat: >-
    Thorn savanna and mixed woodland; thinner on the ground in mopane.
  conservation: >-
    The Vulnerable listing treats all giraffes as one species. The southern giraffe, now regarded as
    distinct, is the most numerous and has been increasing.
  fieldNotes: >-
    The tallest animal alive. Bulls have thick, bald-topped horns and often darken with age; cows
    have thin, tufted ones. Commonest around Satara and in the south-east, at any hour. Several
    staring fixedly in one direction may have spotted a lion.

- id: african-buffalo
  commonName: African Buffalo
  scientificName: Syncerus caffer
  afrikaansName: Buffel
  otherNames: [Cape buffalo, Savanna buffalo, Dagga boy]
  scientificSynonyms: [Syncerus caffer caffer]
  category: mammal
  family: Bovidae
  iucn: NT
  sizeClass: xl
  colours: [black, brown, grey]
  habitats: [grassland, woodland, mopane, riverine, water, thicket]
  activity: both
  similarSpecies: [blue-wildebeest]
  feeding: >-
    A bulk grazer that copes with tall, coarse grass and opens it up for more selective feeders. It
    drinks daily.
  behaviour: >-
    Herds run to many hundreds and will turn on lions to rescue a member. Old bulls, called dagga
    boys, retire to mud wallows and reed beds.
  habitat: >-
    Grassy savanna and mopane within reach of water.
  conservation: >-
    Numbers crash in droughts and rebound afterwards. Kruger's herds carry bovine tuberculosis,
    which originally came from cattle.
  fieldNotes: >-
    Massive, black and ox-like, with drooping ears and horns that meet in a heavy boss on bulls.
    Wildebeest are much slighter and maned. Big herds raise dust on their way to drink, morning and
    evening, near Satara, Lower Sabie and Shingwedzi.

- id: plains-zebra
  commonName: Plains Zebra
  scientificName: Equus quagga
  afrikaansName: Bontsebra
  otherNames: [Burchell's zebra, Common zebra]
  scientificSynonyms:
    - Equus burchellii
    - Equus burchelli
    - Equus quagga burchellii
    - Equus quagga chapmani
  category: mammal
  family: Equidae
  iucn: NT
  sizeClass: l
  colours: [black, white]
  habitats: [grassland, woodland, mopane, water, thicket, riverine]
  activity: both
  feeding: >-
    Grazes long, stemmy grass that many antelope cannot digest quickly enough, and moves to fresh
    growth after fire or rain.
  behaviour: >-
    A stallion guards a few mares and their foals, defending them with kicks and bites. The call is
    a yelping bark, kwa-ha-ha.
  habitat: >-
    Open plains and light woodland within a day's walk of water.
  conservation: >-
    Hunting and fenced-off migration routes have reduced it in many countries, while Kruger holds
    tens of thousands.
  fieldNotes: >-
    The park's only zebra, with faint brown shadow stripes between the black ones on the rump. Every
    animal's pattern is different. The largest herds graze with wildebeest on the eastern plains
    around Satara and north of Lower Sabie.

- id: common-warthog
  commonName: Common Warthog
  scientificName: Phacochoerus africanus
  afrikaansName: Vlakvark
  otherNames: [Wild pig]
  scientificSynonyms: [Phacochoerus aethiopicus sundevallii, Phacochoerus africanus sundevallii]
  category: mammal
  family: Suidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [grey, brown, black, tan]
  habitats: [grassland, woodland, mopane, water, camp, riverine, thicket]
  activity: day
  similarSpecies: [bushpig]
  feeding: >-
    Kneels on calloused wrists to graze short grass, and shovels up roots with its hard snout in
    winter.
  behaviour: >-
    Sows and piglets sleep in old aardvark holes, the adults reversing in so that their tusks face
    the entrance. Families run with tails straight up.
  habitat: >-
    Short grassland and open bush, especially around pans with mud.
  conservation: >-
    Numbers fall steeply in drought, but litters of three or four soon restore them.
  fieldNotes: >-
    Grey and nearly naked, with a lank mane and curved tusks; boars have two pairs of facial warts
    and sows one. The bushpig is hairy and nocturnal. Seen all day throughout the park, with tiny
    piglets from about November.

- id: bushpig
  commonName: Bushpig
  scientificName: Potamochoerus larvatus
  afrikaansName: Bosvark
  otherNames: [Bush pig]
  scientificSynonyms: [Potamochoerus porcus koiropotamus]
  category: mammal
  family: Suidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, red, grey, black, white, orange]
  habitats: [thicket, riverine, water]
  activity: night
  similarSpecies: [common-warthog]
  feeding: >-
    Ploughs damp soil for bulbs, roots and grubs, gathers fallen fruit and will eat carrion.
  behaviour: >-
    Small groups led by a boar and sow move about at night and lie up in dense cover. Unlike
    warthogs, they run with their tails down.
  habitat: >-
    Riverine forest, reed beds and thickets.
  conservation: >-
    Thrives beside sugar cane and maize despite being hunted as a pest; a shortage of moist cover
    limits it in Kruger.
  fieldNotes: >-
    A shaggy reddish to dark brown pig with a whitish crest, a pale face and tufted ears. Its short
    tusks hardly show, unlike a warthog's. Very seldom seen, with the best chance in the riverine
    bush at Pafuri, after dark or at first light.
