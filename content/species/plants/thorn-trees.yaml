- id: umbrella-thorn
  commonName: Umbrella Thorn
  scientificName: Vachellia tortilis
  afrikaansName: Haak-en-steek
  otherNames: [Umbrella Acacia, Umbrella-thorn Acacia]
  scientificSynonyms: [Acacia tortilis]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey, white, brown]
  habitats: [grassland, woodland, riverine, camp, thicket]
  similarSpecies: [paperbark-thorn, scented-pod-thorn, horned-thorn]
  feeding: >-
    Impala, kudu and baboons seek out the protein-rich fallen pods, while giraffe clip the top of
    the crown.
  behaviour: >-
    Starts as a rounded bush and flattens only with age. White flower balls follow the rains from
    November to January.
  habitat: >-
    Fertile clay plains, river terraces and the sites of old settlements.
  conservation: >-
    Survives severe drought, but elephants readily debark or push over mature trees.
  fieldNotes: >-
    The classic flat-topped tree of African sunsets. It carries both small hooked and long straight
    thorns, and its pods coil like springs. The leaves are tinier and greyer than a paperbark
    thorn's. Good specimens stand around Satara, near Lower Sabie and at Pafuri.

- id: fever-tree
  commonName: Fever Tree
  scientificName: Vachellia xanthophloea
  afrikaansName: Koorsboom
  otherNames: [Fever-tree Acacia]
  scientificSynonyms: [Acacia xanthophloea]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [yellow, green, white]
  habitats: [riverine, water, camp, woodland]
  similarSpecies: [ana-tree, sycamore-fig]
  feeding: >-
    Vervet monkeys and baboons eat the flowers, young pods and gum. Elephants take branches and
    bark.
  behaviour: >-
    Grows very fast, its green bark photosynthesising like a leaf. Scented golden flower balls open
    from September to November.
  habitat: >-
    Floodplains, pan edges and other low ground with water close to the surface.
  conservation: >-
    Stands depend on periodic flooding to regenerate; storms and elephants have thinned those of the
    far north.
  fieldNotes: >-
    No other thorn tree has such smooth, powdery, lime-yellow bark; the yellowish sycamore fig has
    broad leaves. Early travellers blamed it for the malaria carried by mosquitoes in the same
    swamps. It forms a forest at Pafuri and is planted in many camps.

- id: sweet-thorn
  commonName: Sweet Thorn
  scientificName: Vachellia karroo
  afrikaansName: Soetdoring
  otherNames: [Sweet-thorn Acacia]
  scientificSynonyms: [Acacia karroo]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, yellow, brown, black, white]
  habitats: [woodland, riverine, grassland]
  similarSpecies: [scented-pod-thorn, robust-thorn, flaky-thorn]
  feeding: >-
    Browsing antelope eat leaves, flowers and pods. Bushbabies come for the gum and bees for the
    abundant pollen.
  behaviour: >-
    A quick, fairly short-lived pioneer that flowers in several flushes through summer, each
    following a spell of rain.
  habitat: >-
    Stream banks and valley bottoms with heavy soil.
  conservation: >-
    Among South Africa's most widespread trees, spreading into grassland where fire is kept out.
  fieldNotes: >-
    Look for deep yellow pompons against dark green leaves, rough blackish bark and paired white
    spines. Its narrow, sickle-shaped pods split on the tree, unlike the beaded ones of scented-pod
    thorn. Although abundant elsewhere in the country, it is only patchily distributed in Kruger.

- id: scented-pod-thorn
  commonName: Scented-pod Thorn
  scientificName: Vachellia nilotica
  afrikaansName: Lekkerruikpeul
  otherNames: [Scented-pod Acacia, Scented Thorn]
  scientificSynonyms: [Acacia nilotica]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, yellow, black, brown]
  habitats: [woodland, grassland, thicket]
  similarSpecies: [sweet-thorn, umbrella-thorn, red-thorn]
  feeding: >-
    Impala, nyala and kudu pick up the fallen pods in winter and spread the hard seeds in their
    dung. The pods are reputed to poison goats.
  behaviour: >-
    Yellow flower balls appear in spring and summer. The pods ripen from green to black and drop
    without opening.
  habitat: >-
    Clay and brackish flats, often on lower slopes near drainage lines.
  conservation: >-
    Harmless here in its native range, although an Asian subspecies is a serious weed in Australia.
  fieldNotes: >-
    The pods are pinched between the seeds like a string of beads, and smell fruity. Straight paired
    thorns slant slightly backwards, and the crown is rounder and darker than an umbrella thorn's.
    Common in the south, including the roads around Skukuza.

- id: robust-thorn
  commonName: Robust Thorn
  scientificName: Vachellia robusta
  afrikaansName: Enkeldoring
  otherNames: [Robust Acacia, River Thorn, Brack Thorn, Splendid Acacia]
  scientificSynonyms: [Acacia robusta, Acacia clavigera]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, white, brown, grey]
  habitats: [riverine, woodland, camp]
  similarSpecies: [red-thorn, sweet-thorn, horned-thorn]
  feeding: >-
    Kudu and giraffe browse it, baboons open the pods, and the early blossom feeds butterflies and
    bees.
  behaviour: >-
    Comes into leaf early, with masses of creamy white flower balls from August to October.
  habitat: >-
    Banks of rivers and seasonal streams, where its roots reach moisture all year.
  conservation: >-
    Still plentiful, since fast-growing seedlings replace trees torn out by big floods.
  fieldNotes: >-
    A tall, very dark green acacia whose leaves crowd along thick branches like sleeves, sprouting
    from cushions beside the straight white thorns. Red thorn looks similar but is smaller, with
    velvety twigs. It lines most watercourses in the southern half of the park.

- id: red-thorn
  commonName: Red Thorn
  scientificName: Vachellia gerrardii
  afrikaansName: Rooidoring
  otherNames: [Red-thorn Acacia, Grey-haired Acacia]
  scientificSynonyms: [Acacia gerrardii]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, white, red, brown, grey]
  habitats: [woodland, grassland, thicket]
  similarSpecies: [robust-thorn, scented-pod-thorn]
  feeding: >-
    Elephants peel the bark, giraffe and duiker browse at their own levels, and baboons eat green
    pods.
  behaviour: >-
    Cream flower balls open from October into midsummer, and the curved, grey-velvety pods split
    while still attached.
  habitat: >-
    Low-lying clay and loam, including the dark soils formed from gabbro.
  conservation: >-
    Not at risk, although repeated fire and browsing hold many plants at shrub height.
  fieldNotes: >-
    A slim, sparsely branched tree with leaves hugging its ascending limbs, and rusty red showing in
    the bark's cracks. Hairy shoots and short, stout thorns separate it from robust thorn. Watch for
    it where southern and central roads dip towards a stream.

- id: flaky-thorn
  commonName: Flaky Thorn
  scientificName: Vachellia exuvialis
  afrikaansName: Skilferdoring
  otherNames: [Flaky-bark Acacia, Flaky-bark Thorn]
  scientificSynonyms: [Acacia exuvialis]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, yellow, brown, orange, white]
  habitats: [woodland, thicket, mopane, grassland]
  similarSpecies: [sweet-thorn, blue-thorn, horned-thorn]
  feeding: >-
    Impala, steenbok and duiker can reach most of its leaves and pods, feeding carefully between the
    spines.
  behaviour: >-
    Yellow flower balls are scattered over it from spring to late summer. The small curved pods are
    slightly sticky and split when ripe.
  habitat: >-
    Dry, gravelly or stony ground among bushwillows and mopane.
  conservation: >-
    Largely restricted to the Lowveld, so the park protects an important share of its range.
  fieldNotes: >-
    A spindly, often many-stemmed shrub whose oily-looking bark peels in orange-brown strips. Its
    white thorns seem too long for so slight a plant; blue thorn also peels but has hooks. It is
    frequent on roadsides in the south and centre.

- id: horned-thorn
  commonName: Horned Thorn
  scientificName: Vachellia grandicornuta
  afrikaansName: Horingdoring
  otherNames: [Horned-thorn Acacia]
  scientificSynonyms: [Acacia grandicornuta]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, white, grey]
  habitats: [thicket, woodland, riverine]
  similarSpecies: [robust-thorn, umbrella-thorn, flaky-thorn]
  feeding: >-
    Giraffe and impala browse it persistently, and heavily nibbled branches respond by growing
    longer spines.
  behaviour: >-
    White flower balls appear from late summer into winter, followed by slender, hairless,
    sickle-shaped pods.
  habitat: >-
    Bare, sodium-rich flats near rivers, often with magic guarri and tamboti.
  conservation: >-
    Locally dominant, helping to hold soils that erode easily once their surface is broken.
  fieldNotes: >-
    Pairs of stout, slightly swollen, grey-white thorns join at the base and spread like the horns
    of an ox. The crown is thinner and more ragged than a robust thorn's. Groves stand just back
    from the Sabie River between Skukuza and Lower Sabie.

- id: paperbark-thorn
  commonName: Paperbark Thorn
  scientificName: Vachellia sieberiana
  afrikaansName: Papierbasdoring
  otherNames: [Paperbark Acacia]
  scientificSynonyms: [Acacia sieberiana, Acacia woodii]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, yellow, tan, white]
  habitats: [grassland, woodland, riverine, camp]
  similarSpecies: [umbrella-thorn]
  warning: >-
    The leaves and pods can release cyanide and are poisonous if swallowed.
  feeding: >-
    Larger antelope and elephants eat the thick, musty-smelling pods; barbets dig nest holes in the
    soft wood.
  behaviour: >-
    Cream flower balls open from spring to early summer above shoots furred with golden hairs.
  habitat: >-
    Deep, moist soils in grassy woodland and along vleis.
  conservation: >-
    Scarce in Kruger because the climate is mostly too dry, but common towards the escarpment.
  fieldNotes: >-
    A broad, flat crown over corky, straw-coloured bark that lifts in papery sheets. It is lusher
    than umbrella thorn, with straight woody pods and no hooked thorns. The wetter south-west around
    Pretoriuskop offers the best chance.

- id: ana-tree
  commonName: Ana Tree
  scientificName: Faidherbia albida
  afrikaansName: Anaboom
  otherNames: [Winter Thorn, Apple-ring Acacia]
  scientificSynonyms: [Acacia albida]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  colours: [green, grey, white, orange]
  habitats: [riverine, water]
  similarSpecies: [fever-tree, monkey-thorn, robust-thorn]
  feeding: >-
    Elephants shake down the pods, which impala, nyala and baboons share at the hungriest time of
    year.
  behaviour: >-
    Reverses the usual calendar, staying green in winter and often shedding leaves in summer. Cream
    spikes open between March and September.
  habitat: >-
    Deep river sand and silt on floodplains.
  conservation: >-
    Relies on shallow groundwater, so falling river levels and bark-stripping both kill old trees.
  fieldNotes: >-
    A huge, blue-green thorn tree with whitish zigzag twigs and orange pods curled like dried apple
    peel. Its grey trunk rules out fever tree. Look along the Luvuvhu and Limpopo rivers, especially
    in the late dry season when the pods fall.

- id: sickle-bush
  commonName: Sickle Bush
  scientificName: Dichrostachys cinerea
  afrikaansName: Sekelbos
  otherNames: [Chinese Lantern Tree, Kalahari Christmas Tree]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, pink, yellow, purple, brown]
  habitats: [thicket, woodland, grassland, mopane, riverine]
  similarSpecies: [flaky-thorn, scented-pod-thorn]
  feeding: >-
    The nutritious pods are a winter favourite of kudu, impala, giraffe and even buffalo.
  behaviour: >-
    Flowers from October to February, and suckers vigorously from the roots whenever it is burnt or
    broken.
  habitat: >-
    Most soils, especially trampled ground, old fields and road verges.
  conservation: >-
    A native bush encroacher whose thickets have closed in on formerly open veld in the south.
  fieldNotes: >-
    The hanging flowers are two-tone lanterns, lilac-pink above and yellow below, and the pods twist
    together in a knot. Its spines are single, hardened side twigs that often bear leaves, unlike an
    acacia's paired thorns. Abundant between Pretoriuskop, Skukuza and Crocodile Bridge.
