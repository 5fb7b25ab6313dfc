- id: impala
  commonName: Impala
  scientificName: Aepyceros melampus
  afrikaansName: Rooibok
  otherNames: [Common impala]
  scientificSynonyms: [Aepyceros melampus melampus]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: m
  colours: [tan, brown, red, orange, white]
  habitats: [woodland, grassland, mopane, thicket, riverine, water, camp]
  activity: both
  similarSpecies: [steenbok, southern-reedbuck, bushbuck]
  feeding: >-
    Grazes while the grass is green and switches to leaves and pods in winter, a flexibility that
    explains its success.
  behaviour: >-
    Rams roar and chase one another during the rut around May. Most lambs are born within a few
    weeks in November and December.
  habitat: >-
    Open woodland and its edges, usually within reach of water.
  conservation: >-
    Well over 100,000 live in Kruger, where they are the staple prey of leopards, cheetahs and wild
    dogs.
  fieldNotes: >-
    Glossy red-brown above, fawn on the flanks and white below, with three black lines on the rear
    and unique black tufts above the hind hooves. Rams have lyre-shaped horns. Seen everywhere, all
    day; a herd snorting and staring has usually found a predator.

- id: bushbuck
  commonName: Bushbuck
  scientificName: Tragelaphus sylvaticus
  afrikaansName: Bosbok
  otherNames: [Cape bushbuck, Southern bushbuck, Imbabala]
  scientificSynonyms:
    - Tragelaphus scriptus
    - Tragelaphus scriptus sylvaticus
    - Tragelaphus sylvaticus sylvaticus
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: m
  colours: [brown, red, tan, white, orange]
  habitats: [riverine, thicket, camp, woodland, water]
  activity: both
  similarSpecies: [nyala, common-duiker]
  feeding: >-
    Nibbles leaves, buds and herbs, and picks up fallen sausage tree flowers and figs.
  behaviour: >-
    Usually alone, stepping slowly through a small home range and freezing when noticed. Its bark is
    startlingly like a large dog's.
  habitat: >-
    Dense undergrowth along permanent rivers.
  conservation: >-
    Secretive enough to survive close to towns, provided that riverside thicket is left standing.
  fieldNotes: >-
    Chestnut to dark brown, with white spots on the haunches and white patches on the throat; rams
    have short, nearly straight, twisted horns. Nyala ewes are larger and boldly striped. Bushbuck
    wander inside Letaba camp all day, but even tame-looking rams can be dangerous, so do not feed
    them.

- id: southern-reedbuck
  commonName: Southern Reedbuck
  scientificName: Redunca arundinum
  afrikaansName: Rietbok
  otherNames: [Common reedbuck]
  scientificSynonyms: [Redunca arundinum arundinum]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: m
  colours: [tan, brown, grey, white]
  habitats: [grassland, water, riverine]
  activity: both
  similarSpecies: [mountain-reedbuck, impala]
  feeding: >-
    Grazes vlei grasses and young reed shoots, mostly at night, feeding longer into the day when the
    veld is dry.
  behaviour: >-
    Lives in pairs that lie tight in cover, then flee with a shrill whistle and a rocking-horse
    canter, fanning the white underside of the tail.
  habitat: >-
    Tall, damp grassland and reed beds.
  conservation: >-
    Uncommon in Kruger, where droughts and encroaching bush shrink the few wetlands that it needs.
  fieldNotes: >-
    Plain greyish fawn with a bushy tail, dark lines down the forelegs and a black spot below the
    ear. Rams' horns curve forwards. It lacks the impala's black rump stripes. Look at dawn near
    Pretoriuskop, north of Lower Sabie and in the northern vleis.

- id: mountain-reedbuck
  commonName: Mountain Reedbuck
  scientificName: Redunca fulvorufula
  afrikaansName: Rooiribbok
  otherNames: [Southern mountain reedbuck]
  category: mammal
  family: Bovidae
  iucn: EN
  sizeClass: m
  colours: [grey, brown, tan, red, white]
  habitats: [rocky, grassland]
  activity: both
  similarSpecies: [southern-reedbuck, grey-rhebok, klipspringer]
  feeding: >-
    A grazer able to live on the coarse, poor grass of hillsides, descending regularly to drink.
  behaviour: >-
    Small parties of ewes and lambs move across the territories of resident rams. They whistle in
    alarm and run off along the slope.
  habitat: >-
    Stony, grassy hills with scattered bushes.
  conservation: >-
    Listed as Endangered in 2017 after steep, poorly understood declines in South African reserves;
    poaching, dogs and drought are suspected.
  fieldNotes: >-
    Smaller and greyer than the southern reedbuck, with a reddish head and neck and a clean white
    belly. The ram's short horns hook forwards at about ear height. Rare in Kruger: scan the high
    slopes around Berg-en-Dal and Malelane early in the morning.

- id: grey-rhebok
  commonName: Grey Rhebok
  scientificName: Pelea capreolus
  afrikaansName: Vaalribbok
  otherNames: [Grey rhebuck, Vaal rhebok]
  category: mammal
  family: Bovidae
  iucn: NT
  sizeClass: m
  colours: [grey, brown]
  habitats: [rocky, grassland]
  activity: day
  similarSpecies: [mountain-reedbuck, klipspringer]
  feeding: >-
    Browses low herbs and shrubs among the grass, and gets most of its water from them.
  behaviour: >-
    One watchful ram defends a small herd of ewes. They bound away stiff-legged, with their fluffy
    white tails turned up.
  habitat: >-
    Cool, exposed mountain grassland, which barely reaches the park.
  conservation: >-
    Found only in South Africa, Lesotho and Eswatini, and declining even in reserves, partly because
    of hunting with dogs.
  fieldNotes: >-
    Slender and woolly grey, with a long neck, very long narrow ears and a bulbous nose. Rams have
    straight, upright spikes, unlike the hooked horns of mountain reedbuck. Only the highest hills
    near Malelane suit it, and it may no longer occur there.

- id: steenbok
  commonName: Steenbok
  scientificName: Raphicerus campestris
  afrikaansName: Steenbok
  otherNames: [Steinbuck, Steenbuck]
  scientificSynonyms: [Raphicerus campestris campestris]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [tan, orange, red, brown, white]
  habitats: [grassland, woodland, mopane, thicket]
  activity: both
  similarSpecies: [sharpes-grysbok, common-duiker]
  feeding: >-
    Chooses tender shoots, herbs and berries, and scrapes up roots in winter. It rarely needs to
    drink.
  behaviour: >-
    A pair shares a territory but usually feeds apart. Unusually for an antelope, it scrapes soil
    over its dung.
  habitat: >-
    Open, dry savanna with scattered bushes for cover.
  conservation: >-
    Common on farms as well as in reserves, although lambs fall to everything from pythons to
    martial eagles.
  fieldNotes: >-
    Dainty and smooth brick-orange, with a white belly and very large ears; rams have upright
    spikes. Sharpe's grysbok is flecked with white and the duiker is greyer. Often stands close to
    the road in daylight, particularly on the plains between Satara and Letaba.

- id: sharpes-grysbok
  commonName: Sharpe's Grysbok
  scientificName: Raphicerus sharpei
  afrikaansName: Sharpe se grysbok
  otherNames: [Grysbuck, Tropical grysbok]
  scientificSynonyms: [Raphicerus sharpei sharpei]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [red, brown, tan, orange]
  habitats: [mopane, thicket, rocky, woodland]
  activity: both
  similarSpecies: [steenbok, common-duiker]
  feeding: >-
    Browses low shrubs, grinding surprisingly tough leaves, and takes fallen fruit and a little
    young grass.
  behaviour: >-
    Solitary and largely nocturnal. When disturbed it scuttles away low to the ground instead of
    bounding, and it returns to the same dung middens.
  habitat: >-
    Mopane scrub, thickets and the stony bases of hills.
  conservation: >-
    In South Africa it is confined to the north-east, with Kruger as its stronghold. Its secrecy
    makes it hard to count.
  fieldNotes: >-
    Rich red-brown, sprinkled with white hairs, and more hunched and shorter-eared than a steenbok.
    Rams have stubby horns. Drive slowly at dawn or dusk from Olifants northwards, especially around
    Shingwedzi and Punda Maria.

- id: common-duiker
  commonName: Common Duiker
  scientificName: Sylvicapra grimmia
  afrikaansName: Gewone duiker
  otherNames: [Grey duiker, Bush duiker, Grimm's duiker]
  scientificSynonyms: [Sylvicapra grimmia caffra]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, brown, tan]
  habitats: [thicket, woodland, mopane, riverine, camp, grassland]
  activity: both
  similarSpecies: [steenbok, sharpes-grysbok]
  feeding: >-
    Eats leaves, flowers, fruit and seeds and, remarkably for an antelope, sometimes caterpillars or
    nestling birds.
  behaviour: >-
    Lives alone and sits tight until the last moment, then plunges off in zigzag leaps. The name
    comes from the Dutch for diver.
  habitat: >-
    Woodland with plenty of undergrowth; it avoids open plains.
  conservation: >-
    Among the most resilient African antelope, persisting near villages after other game has been
    hunted out.
  fieldNotes: >-
    Grizzled grey-brown, with a black stripe down the nose and a tuft of hair between the ears.
    Steenbok are redder and have no tuft. Most often seen at the edge of cover in early morning and
    at dusk, around Pretoriuskop, Berg-en-Dal and Skukuza.

- id: klipspringer
  commonName: Klipspringer
  scientificName: Oreotragus oreotragus
  afrikaansName: Klipspringer
  otherNames: [Rock jumper]
  scientificSynonyms: [Oreotragus oreotragus transvaalensis]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, brown, tan, yellow]
  habitats: [rocky, thicket, woodland]
  activity: day
  similarSpecies: [steenbok, common-duiker]
  feeding: >-
    Browses shrubs, succulents and flowers growing among boulders, which supply nearly all its
    moisture.
  behaviour: >-
    Pairs bond for years, one standing guard while the other feeds, and whistle in duet at
    predators. They dab twigs with tar-like scent from glands before the eyes.
  habitat: >-
    Granite koppies, cliffs and rocky ridges.
  conservation: >-
    Its terrain is of little use to farmers, so it remains secure, though populations are small and
    scattered.
  fieldNotes: >-
    Stocky and speckled yellow-grey, and the only antelope that stands on the very tips of its
    hooves. Look for a motionless shape on top of a boulder, morning or afternoon, near Berg-en-Dal,
    on the koppies south of Skukuza or around Olifants.
