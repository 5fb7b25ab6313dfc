- id: baobab
  commonName: Baobab
  scientificName: Adansonia digitata
  afrikaansName: Kremetart
  otherNames: [Upside-down Tree, Cream of Tartar Tree]
  category: plant
  family: Malvaceae
  sizeClass: xl
  colours: [grey, green, brown, white, tan]
  habitats: [mopane, woodland, rocky, camp, grassland]
  similarSpecies: [common-star-chestnut]
  feeding: >-
    Elephants gouge out the moist wood, baboons crack the fruit, and bats and hawkmoths visit the
    flowers.
  behaviour: >-
    Bare for over half the year. Large white flowers open at dusk in early summer and last a day.
    Some trees exceed a thousand years.
  habitat: >-
    Hot, dry woodland and stony hills.
  conservation: >-
    Protected nationally. Elephant damage is severe in places, and young trees survive best on steep
    slopes.
  fieldNotes: >-
    The vast, smooth, swollen trunk and root-like branches are unmistakable, although a
    star-chestnut can pass for a sapling. Baobabs become common north of Punda Maria. One stands
    inside Mopani camp, and a well-known southern outlier grows between Tshokwane and Satara.

- id: common-star-chestnut
  commonName: Common Star-chestnut
  scientificName: Sterculia rogersii
  afrikaansName: Gewone sterkastaiing
  otherNames: [Ulumbu Tree, Squat Star-chestnut]
  category: plant
  family: Malvaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, grey, red, yellow, tan, brown, pink]
  habitats: [rocky, woodland, mopane]
  similarSpecies: [baobab, lowveld-chestnut, paperbark-corkwood]
  feeding: >-
    Elephant and kudu browse the twigs, and birds pick the seeds from the open fruit.
  behaviour: >-
    Small, red-streaked, yellowish flowers appear from midwinter, mostly on bare wood. Velvety fruit
    lobes spread into a star.
  habitat: >-
    Dry, rocky ridges and koppies.
  conservation: >-
    Slow-growing and soft-wooded, it lasts longest where boulders hinder elephants.
  fieldNotes: >-
    Like a miniature baobab, with a fat, low-branching trunk, but mottled in cream, pink and
    purplish brown where the bark peels. The leaves are small and heart-shaped, and hairs inside the
    fruit irritate the skin. Look around Olifants and along the Lebombo hills.

- id: lowveld-chestnut
  commonName: Lowveld Chestnut
  scientificName: Sterculia murex
  afrikaansName: Laeveldkastaiing
  otherNames: [Lowveld Star-chestnut]
  category: plant
  family: Malvaceae
  sizeClass: l
  colours: [green, yellow, brown]
  habitats: [rocky, woodland]
  similarSpecies: [common-star-chestnut]
  feeding: >-
    Baboons, monkeys and rodents brave the spiny cases to reach the large, oily seeds.
  behaviour: >-
    Sprays of waxy yellow flowers, flecked with crimson, open on bare branches in early spring,
    ahead of bronze new leaves. Hairs around the seeds irritate skin and eyes.
  habitat: >-
    Granite outcrops and wooded hillsides with good rainfall.
  conservation: >-
    Has a small natural range centred on Mpumalanga, but is not listed as threatened.
  fieldNotes: >-
    Velvety leaflets spread like the fingers of a hand, and the big, woody fruit lobes bristle with
    hard spikes. Common star-chestnut has undivided leaves and paler bark. Find it on the koppies
    around Pretoriuskop and in the Malelane mountains.

- id: wild-pear
  commonName: Wild Pear
  scientificName: Dombeya rotundifolia
  afrikaansName: Drolpeer
  otherNames: [Common Wild Pear, Blompeer]
  category: plant
  family: Malvaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [white, green, brown, pink]
  habitats: [woodland, rocky]
  similarSpecies: [velvet-bushwillow, giant-raisin]
  feeding: >-
    Bees and butterflies throng the early blossom, and kudu, giraffe and elephant browse the leaves.
  behaviour: >-
    Flowers from July to September while leafless. The petals dry to cinnamon brown and act as wings
    for the seeds.
  habitat: >-
    Open woodland and stony slopes in the moister areas.
  conservation: >-
    Corky bark lets it withstand regular grass fires, and it remains common.
  fieldNotes: >-
    In late winter a cloud of white or pale pink blossom makes it look like an orchard pear, though
    it is unrelated. Later, note the almost round, sandpapery leaves, quite different from soft
    velvet bushwillow foliage. Most numerous around Pretoriuskop and Berg-en-Dal.

- id: white-raisin
  commonName: White Raisin
  scientificName: Grewia bicolor
  afrikaansName: Witrosyntjie
  otherNames: [White-leaved Raisin, False Brandy Bush]
  category: plant
  family: Malvaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, yellow, white]
  habitats: [woodland, thicket, mopane]
  similarSpecies: [silver-raisin, sandpaper-raisin, giant-raisin]
  feeding: >-
    Hornbills, francolins and baboons eat the berries, and impala and kudu browse the foliage.
  behaviour: >-
    Small yellow stars open from October into late summer, followed by pea-sized fruits that dry
    reddish brown. The leaves hang limply in the midday heat.
  habitat: >-
    Dry bushveld on a wide variety of soils.
  conservation: >-
    Tolerates repeated breaking by elephants, and thickens where grass has been grazed away.
  fieldNotes: >-
    A many-stemmed shrub with drooping leaves, green above and almost white below. They are
    narrower, smoother and more finely toothed than those of silver raisin. One of the commonest
    roadside bushes in the centre and north.

- id: silver-raisin
  commonName: Silver Raisin
  scientificName: Grewia monticola
  afrikaansName: Vaalrosyntjie
  otherNames: [Grey Raisin]
  category: plant
  family: Malvaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, yellow, white]
  habitats: [woodland, rocky, thicket]
  similarSpecies: [white-raisin, giant-raisin]
  feeding: >-
    Its fruit draws barbets, starlings and monkeys, while elephants pull off whole leafy branches.
  behaviour: >-
    Bears clusters of yellow flowers from October to March on twigs furred with pale or golden
    hairs. The fruits have one or two lobes.
  habitat: >-
    Sandy ridges and rocky slopes in open woodland.
  conservation: >-
    Secure, and thought to hybridise with white raisin where they meet.
  fieldNotes: >-
    The leaves are markedly lopsided at the base, coarsely toothed, wrinkled above and white-felted
    beneath. White raisin has neater, smaller leaves, and giant raisin has glossy ones. Look among
    the bushwillows on the granite crests of the western park.

- id: giant-raisin
  commonName: Giant Raisin
  scientificName: Grewia hexamita
  afrikaansName: Reuserosyntjie
  otherNames: [Large-flowered Yellow Grewia]
  category: plant
  family: Malvaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, yellow, white]
  habitats: [woodland, thicket, riverine, rocky]
  similarSpecies: [silver-raisin, white-raisin]
  feeding: >-
    Baboons, monkeys and larger birds take the fruit; elephant, giraffe and kudu eat the leaves.
  behaviour: >-
    Flowers mainly from September to December, sometimes again after later rain. The two-lobed
    fruits ripen a shiny reddish brown.
  habitat: >-
    River valleys and mixed woodland at low altitude.
  conservation: >-
    Less abundant than the other raisin bushes, but under no known threat.
  fieldNotes: >-
    The most handsome of the raisins, with golden flowers much larger than those of its relatives.
    Its big, leathery leaves are glossy dark green above and pale-felted below, where silver raisin
    is dull. Watch for it along southern and central roads.

- id: sandpaper-raisin
  commonName: Sandpaper Raisin
  scientificName: Grewia flavescens
  afrikaansName: Skurwerosyntjie
  otherNames: [Rough-leaved Raisin, Donkey Berry]
  category: plant
  family: Malvaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, yellow, brown]
  habitats: [thicket, woodland, riverine, rocky]
  similarSpecies: [white-raisin, silver-raisin]
  feeding: >-
    Guineafowl, hornbills, monkeys and civets eat the fruit, which hangs on into the dry season.
  behaviour: >-
    Arching stems scramble into dense clumps, dotted with scented yellow flowers from December to
    March. The shiny, yellow-brown fruits are usually two-lobed.
  habitat: >-
    Thicket edges, termite mounds, koppies and river banks.
  conservation: >-
    Widespread and secure, providing good cover for small antelope and ground birds.
  fieldNotes: >-
    Older stems are distinctly square, with a groove down each face. The rough, light green leaves
    lack the white underside of the other yellow-flowered raisins. It occurs throughout the park and
    is particularly thick beside the Sabie River roads.

- id: sun-hibiscus
  commonName: Sun Hibiscus
  scientificName: Hibiscus calyphyllus
  afrikaansName: Wildestokroos
  otherNames: [Lemon-yellow Rosemallow, Large Yellow Wild Hibiscus]
  category: plant
  family: Malvaceae
  sizeClass: s
  colours: [yellow, green, red, purple]
  habitats: [riverine, thicket, woodland, camp]
  similarSpecies: [wild-cotton]
  feeding: >-
    Blister beetles chew the petals, skipper caterpillars eat the leaves, and antelope browse the
    shoots.
  behaviour: >-
    A soft, quick-growing perennial that flowers repeatedly, most freely in late summer and autumn.
    Papery capsules split to release the seeds.
  habitat: >-
    Light shade along rivers and at thicket margins.
  conservation: >-
    Common in eastern Africa, and returns readily from seed after drought.
  fieldNotes: >-
    Large lemon-yellow flowers with a blackish-maroon eye stand among soft, shallowly lobed leaves.
    Wild cotton has smaller, cupped blooms held in three ragged bracts. Watch the shady verges of
    river roads between January and April.

- id: wild-cotton
  commonName: Wild Cotton
  scientificName: Gossypium herbaceum
  afrikaansName: Wildekatoen
  otherNames: [African Wild Cotton]
  scientificSynonyms: [Gossypium africanum]
  category: plant
  family: Malvaceae
  sizeClass: s
  colours: [yellow, white, green]
  habitats: [woodland, grassland, mopane, thicket]
  similarSpecies: [sun-hibiscus]
  feeding: >-
    Red-and-black cotton stainer bugs suck the seeds, and small birds line their nests with the
    lint.
  behaviour: >-
    Yellow, dark-centred flowers open in summer. The capsules burst in autumn, exposing seeds
    wrapped in white fibres.
  habitat: >-
    Hot, open bushveld, often on clay flats and road verges.
  conservation: >-
    A wild relative of cultivated cotton, valued by breeders for its drought tolerance.
  fieldNotes: >-
    Tufts of real cotton wool on a straggling, waist-high shrub give it away in winter. In summer,
    deeply lobed leaves and three toothed bracts under each flower separate it from sun hibiscus.
    Look along the eastern plains near Lower Sabie and Satara.

- id: sleepy-morning
  commonName: Sleepy Morning
  scientificName: Waltheria indica
  otherNames: [Velvet Leaf]
  scientificSynonyms: [Waltheria americana]
  category: plant
  family: Malvaceae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [green, grey, yellow]
  habitats: [grassland, woodland, mopane, camp]
  similarSpecies: [yellow-justicia, silky-burweed]
  feeding: >-
    Small bees and butterflies visit the flowers, and impala and steenbok nibble the shoots.
  behaviour: >-
    A woody-based herb that flowers through summer and autumn, its tiny petals fading from yellow to
    orange-brown.
  habitat: >-
    Road edges, old fields and other open, disturbed ground.
  conservation: >-
    A successful weed throughout the tropics that needs no protection.
  fieldNotes: >-
    Upright, knee-high stems bear velvety, grey-green leaves with toothed edges and pleated veins.
    The flowers are packed in tight, furry knots at the leaf bases, not in an end spike as in yellow
    justicia. Check gravel verges anywhere in the park.
