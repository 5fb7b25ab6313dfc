- id: scarlet-chested-sunbird
  commonName: Scarlet-chested Sunbird
  scientificName: Chalcomitra senegalensis
  afrikaansName: Rooiborssuikerbekkie
  scientificSynonyms: [Nectarinia senegalensis]
  category: bird
  family: Nectariniidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [black, red, green, brown]
  habitats: [camp, woodland, riverine, thicket]
  activity: day
  similarSpecies: [amethyst-sunbird, marico-sunbird]
  feeding: >-
    Drinks from aloes, coral trees and weeping boer-beans, and catches spiders and flying ants.
  behaviour: >-
    Males spend much of the day chasing rivals from flowers and repeating a loud, deliberate series
    of chips. The ragged, pear-shaped nest is often hung close to a building or a wasps' nest.
  habitat: >-
    Woodland, river margins and flowering gardens.
  conservation: >-
    A valuable pollinator that has gained from the planting of nectar-rich shrubs.
  fieldNotes: >-
    The male is velvet black with a blazing scarlet chest and a green cap. Females are brown and
    heavily mottled below, without the pale eyebrow of a female Amethyst Sunbird. Common in camps,
    above all among winter aloes.

- id: amethyst-sunbird
  commonName: Amethyst Sunbird
  scientificName: Chalcomitra amethystina
  afrikaansName: Swartsuikerbekkie
  otherNames: [Black Sunbird, African Black Sunbird]
  scientificSynonyms: [Nectarinia amethystina]
  category: bird
  family: Nectariniidae
  iucn: LC
  sizeClass: xs
  colours: [black, purple, green, brown]
  habitats: [woodland, camp, riverine]
  activity: day
  similarSpecies: [scarlet-chested-sunbird]
  feeding: >-
    Probes aloes, mistletoes and other tubular flowers, and snaps up small insects in flight.
  behaviour: >-
    Wanders widely in search of blossom, twittering from high perches. The female alone builds the
    hanging, lichen-covered nest. Rival males flash their shoulder patches as they contest a
    flowering tree.
  habitat: >-
    Moist woodland and forest edges.
  conservation: >-
    Gardens have helped it to spread into drier and more open regions.
  fieldNotes: >-
    The male looks all black until light catches his green cap and purple throat and shoulders; he
    has no red chest. Females are dusky-throated and streaked. Uncommon, and mainly found in the
    south-west at Pretoriuskop and Berg-en-Dal.

- id: marico-sunbird
  commonName: Marico Sunbird
  scientificName: Cinnyris mariquensis
  afrikaansName: Maricosuikerbekkie
  otherNames: [Mariqua Sunbird]
  scientificSynonyms: [Nectarinia mariquensis]
  category: bird
  family: Nectariniidae
  iucn: LC
  gbifTaxonKey: 7340700
  sizeClass: xs
  colours: [green, black, purple, red, grey, brown]
  habitats: [woodland, camp, riverine]
  activity: day
  similarSpecies: [white-bellied-sunbird, scarlet-chested-sunbird, greater-double-collared-sunbird]
  feeding: >-
    Visits thorn tree blossom, aloes and mistletoes for nectar, and hovers to pick spiders from
    leaves.
  behaviour: >-
    Pugnacious and fast, it pursues other sunbirds in zigzag chases and sings a hurried warble from
    the treetops.
  habitat: >-
    Dry thornveld and the edges of riverine bush.
  conservation: >-
    Common in thorn savanna, moving locally when drought stops the flowering.
  fieldNotes: >-
    The male is metallic green with a maroon and violet breast band and a black belly, where
    White-bellied Sunbird is white. Females are grey-brown with streaked yellowish underparts.
    Resident; watch flowerbeds at Satara, Lower Sabie and Skukuza.

- id: white-bellied-sunbird
  commonName: White-bellied Sunbird
  scientificName: Cinnyris talatala
  afrikaansName: Witpenssuikerbekkie
  otherNames: [White-breasted Sunbird]
  scientificSynonyms: [Nectarinia talatala]
  category: bird
  family: Nectariniidae
  iucn: LC
  sizeClass: xs
  colours: [green, white, blue, purple, grey, brown]
  habitats: [woodland, camp, mopane, thicket, riverine]
  activity: day
  similarSpecies: [marico-sunbird, collared-sunbird]
  feeding: >-
    Sips from a wide range of flowers, and feeds aphids and spiders to its chicks.
  behaviour: >-
    The male sings a loud, repeated chu-wee that runs into a trill. Nests are sometimes hung among
    the webs of social spiders. A quieter song includes snatches of other birds' calls.
  habitat: >-
    Dry woodland and scrub of most kinds.
  conservation: >-
    Abundant in the bushveld and increasingly at home in towns.
  fieldNotes: >-
    The only local sunbird with a glittering blue-green head, a purple chest band and a white belly.
    Females are plain grey-brown above and off-white below. Widespread all year, crowding into
    flowering trees in late winter.

- id: collared-sunbird
  commonName: Collared Sunbird
  scientificName: Hedydipna collaris
  afrikaansName: Kortbeksuikerbekkie
  scientificSynonyms: [Anthreptes collaris]
  category: bird
  family: Nectariniidae
  iucn: LC
  sizeClass: xs
  colours: [green, yellow, blue]
  habitats: [riverine, thicket, camp]
  activity: day
  similarSpecies: [white-bellied-sunbird, cape-white-eye]
  feeding: >-
    Eats more insects than most sunbirds, and slits the base of long flowers to steal their nectar.
  behaviour: >-
    Pairs search creepers and foliage like warblers, often joining other small birds, and call with
    thin chirps. The untidy hanging nest has a small porch over its entrance.
  habitat: >-
    Riverine forest edges and tangled thickets.
  conservation: >-
    Widespread in the tropics, but in dry country it relies on intact river vegetation.
  fieldNotes: >-
    Tiny and short-billed, metallic green above and yellow below in both sexes. The male has a green
    throat edged by a narrow purple collar. White-eyes lack the gloss. A widespread resident, easily
    found at Skukuza, Lower Sabie and Pafuri.

- id: greater-double-collared-sunbird
  commonName: Greater Double-collared Sunbird
  scientificName: Cinnyris afer
  afrikaansName: Groot-rooibandsuikerbekkie
  scientificSynonyms: [Nectarinia afra, Cinnyris afra]
  category: bird
  family: Nectariniidae
  iucn: LC
  sizeClass: xs
  colours: [green, red, grey, brown, blue]
  habitats: [rocky, camp, riverine]
  activity: day
  similarSpecies: [marico-sunbird, scarlet-chested-sunbird]
  feeding: >-
    Reaches into aloes and other deep flowers with its long bill, and takes spiders from their webs.
  behaviour: >-
    Displaying males flash yellow tufts at the shoulder while singing a loud, scratchy jumble.
  habitat: >-
    Upland scrub, forest margins and gardens.
  conservation: >-
    Restricted to South Africa and its immediate neighbours, and common along the escarpment.
  fieldNotes: >-
    The male is shining green with a thin blue collar, a broad red breast band and a grey belly;
    Marico's belly is black. Only a rare stray to Kruger, most plausible at winter flowers in the
    south-west. Females are plain grey-brown, and best identified by the male they accompany.
