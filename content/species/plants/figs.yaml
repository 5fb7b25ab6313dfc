- id: sycamore-fig
  commonName: Sycamore Fig
  scientificName: Ficus sycomorus
  afrikaansName: Gewone trosvy
  otherNames: [Common Cluster Fig, Sycomore Fig]
  category: plant
  family: Moraceae
  iucn: LC
  sizeClass: xl
  colours: [green, yellow, orange, tan, brown]
  habitats: [riverine, water, camp]
  similarSpecies: [broom-cluster-fig, common-wild-fig, fever-tree]
  feeding: >-
    Green pigeons, hornbills, fruit bats and baboons feast in the branches; bushbuck, warthog and
    fish take what drops.
  behaviour: >-
    Crops several times a year. The flowers are hidden inside the figs and pollinated by one species
    of tiny wasp.
  habitat: >-
    Banks of perennial and large seasonal rivers.
  conservation: >-
    The floods of 2000 swept away many giants, and reduced river flow stresses the survivors.
  fieldNotes: >-
    A huge, spreading tree with a buttressed, yellowish trunk and figs in dense bunches on the main
    limbs. Its leaves are rounder and rougher than those of broom cluster fig. Superb examples shade
    the Sabie riverfront at Skukuza and Lower Sabie.

- id: broom-cluster-fig
  commonName: Broom Cluster Fig
  scientificName: Ficus sur
  afrikaansName: Besemtrosvy
  otherNames: [Cape Fig]
  scientificSynonyms: [Ficus capensis]
  category: plant
  family: Moraceae
  iucn: LC
  sizeClass: l
  colours: [green, grey, red, orange]
  habitats: [riverine, water]
  similarSpecies: [sycamore-fig, common-wild-fig]
  feeding: >-
    Fruit bats, monkeys, barbets and turacos eat the ripe figs and scatter the seeds.
  behaviour: >-
    A rapid grower with coppery spring leaves. Figs ripen orange-red, mainly from September to
    March. Some even form on the roots.
  habitat: >-
    Stream banks and damp ground in higher-rainfall areas.
  conservation: >-
    Needs steady moisture, which limits it in Kruger, though it is common across wetter Africa.
  fieldNotes: >-
    Figs hang in long, branched, leafless trusses from the trunk, sometimes right at ground level.
    Grey bark and oval, coarsely toothed leaves tell it from the yellow-trunked sycamore fig. Search
    the streams of the south-west, near Pretoriuskop.

- id: common-wild-fig
  commonName: Common Wild Fig
  scientificName: Ficus burkei
  afrikaansName: Gewone wildevy
  otherNames: [Strangler Fig]
  scientificSynonyms: [Ficus thonningii]
  category: plant
  family: Moraceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey]
  habitats: [woodland, rocky, riverine, camp]
  similarSpecies: [red-leaved-fig, sycamore-fig]
  feeding: >-
    Bulbuls, starlings, barbets and green pigeons strip the small figs, with bats taking over after
    dark.
  behaviour: >-
    Often germinates in the fork of another tree, lowering roots that fuse and may eventually
    smother the host.
  habitat: >-
    Wooded koppies, termite mounds and river margins.
  conservation: >-
    Secure, and valuable to wildlife because individual trees fruit at different times of year.
  fieldNotes: >-
    A dense, dark, nearly evergreen crown above a grey trunk of interwoven roots, often bearded with
    hanging rootlets. Pea-sized, hairy figs sit among the leaves instead of on the trunk as in
    sycamore fig. Most often seen in the south-west and in camps.

- id: large-leaved-rock-fig
  commonName: Large-leaved Rock Fig
  scientificName: Ficus abutilifolia
  afrikaansName: Grootblaarrotsvy
  otherNames: [Rock-splitting Fig]
  scientificSynonyms: [Ficus soldanella]
  category: plant
  family: Moraceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, white, yellow, tan]
  habitats: [rocky]
  similarSpecies: [red-leaved-fig, paperbark-corkwood]
  feeding: >-
    Baboons, fruit bats and birds eat the figs, and klipspringers collect fallen ones from the
    ledges.
  behaviour: >-
    Sends its roots many metres down cracks to find water. The figs redden in spring and summer.
  habitat: >-
    Bare granite domes, cliffs and boulder piles.
  conservation: >-
    Its rocky footholds keep it out of reach of most fires and elephants.
  fieldNotes: >-
    Creamy white roots pour over the rock like melted wax, below a twisted pale trunk and big,
    round, heart-shaped leaves. Red-leaved fig has much narrower foliage. Almost any sizeable koppie
    may have one; try those between Skukuza and Tshokwane.

- id: red-leaved-fig
  commonName: Red-leaved Fig
  scientificName: Ficus ingens
  afrikaansName: Rooiblaarvy
  otherNames: [Red-leaved Rock Fig]
  category: plant
  family: Moraceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, red, grey]
  habitats: [rocky, riverine]
  similarSpecies: [large-leaved-rock-fig, common-wild-fig]
  warning: >-
    The leaves are poisonous to livestock, and the milky sap can irritate skin and eyes.
  feeding: >-
    Monkeys, baboons, dassies and many birds feed on the small, pinkish figs.
  behaviour: >-
    Sheds its leaves briefly in late winter, then flushes a brilliant coppery red for a week or two.
  habitat: >-
    Rock faces, outcrops and stony river banks.
  conservation: >-
    Widespread from South Africa to Arabia, with no known threat in the park.
  fieldNotes: >-
    A low, spreading fig that plasters its grey stems against rock. The leaves are smooth and
    lance-shaped with a squared or notched base, never round like the large-leaved rock fig's. Scan
    the south-western koppies in early spring for a splash of red.
