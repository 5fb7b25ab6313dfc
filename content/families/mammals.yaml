- name: Bovidae
  commonName: Antelope and buffalo
  notes: >-
    Cud-chewing, cloven-hoofed plant eaters whose horns grow on a bony core and are never shed.
    Males always carry them, females only in some species. Many kinds can share the same veld
    because each feeds at a different height or on different plants.

- name: Canidae
  commonName: Dogs, jackals and foxes
  notes: >-
    Long-legged runners with keen noses, large ears and blunt claws that show in their tracks.
    Family life centres on a bonded pair, and fathers and older offspring help to rear the pups. All
    are susceptible to diseases of domestic dogs.

- name: Cercopithecidae
  commonName: Monkeys and baboons
  notes: >-
    Day-active primates with colour vision and grasping hands. Those in Kruger have cheek pouches
    for hurried meals, and their females stay in the troop of their birth, while males move on at
    maturity. Antelope often feed beneath them, gaining dropped fruit and extra lookouts.

- name: Elephantidae
  commonName: Elephants
  notes: >-
    The largest land animals, with three living species. The trunk is a fused nose and upper lip,
    and the tusks are incisors that grow throughout life. Six successive sets of molars wear out
    over some sixty years.

- name: Emballonuridae
  commonName: Sheath-tailed bats
  notes: >-
    Swift, narrow-winged insect hunters with fairly large eyes. The short tail pokes up through the
    membrane between the legs, as if from a sheath. They tolerate brighter roosts than most bats do.

- name: Equidae
  commonName: Zebras and horses
  notes: >-
    Grazers that run on a single hoofed toe and crop grass with both upper and lower front teeth.
    They ferment food in the hindgut instead of chewing cud, so they can live on poor grass by
    eating a great deal of it.

- name: Felidae
  commonName: Cats
  notes: >-
    Strict meat eaters with short jaws and excellent night vision. Six species live in Kruger, and
    all of these but the cheetah can fully sheathe their claws. Most hunt alone by stealth; only
    lions live in large, permanent family groups.

- name: Galagidae
  commonName: Bushbabies
  notes: >-
    Small nocturnal African primates, more closely related to lorises and lemurs than to monkeys.
    Their huge eyes barely move, so the whole head swivels, and the delicate ears fold away for
    sleep. Comb-like lower teeth serve for grooming and scraping gum.

- name: Giraffidae
  commonName: Giraffes
  notes: >-
    An African family containing only the giraffes and the forest-dwelling okapi. They chew cud,
    have skin-covered horns called ossicones and walk by swinging both legs on one side forward
    almost together. The long neck has seven vertebrae, as ours does.

- name: Herpestidae
  commonName: Mongooses
  notes: >-
    Low-slung, quick carnivores with small rounded ears and strong digging claws. The sociable
    species forage by day and rely on shared vigilance, while the nocturnal ones live alone. Despite
    their reputation as snake killers, most eat mainly insects and other small prey.

- name: Hippopotamidae
  commonName: Hippopotamuses
  notes: >-
    Two African species whose nearest living relatives are whales and dolphins. The common hippo's
    eyes, ears and nostrils sit on top of the head, and the bare skin oozes a reddish fluid that
    acts as sunscreen. Hippos push off the bottom instead of truly swimming.

- name: Hyaenidae
  commonName: Hyenas and aardwolf
  notes: >-
    Dog-like in build but more closely related to mongooses and cats. All have high shoulders and
    mark grass stems with a paste from glands under the tail. Three of the four species crack bones,
    while the aardwolf lives on termites.

- name: Hystricidae
  commonName: Old World porcupines
  notes: >-
    Large, slow, ground-living rodents protected by quills, which are modified hairs that detach
    easily and regrow. Hollow quills on the tail make a warning rattle. They live long for rodents
    and bear small litters of well-developed young.

- name: Leporidae
  commonName: Hares and rabbits
  notes: >-
    Long-eared grazers that differ from rodents in having a second, tiny pair of upper incisors.
    Hares live above ground and rely on camouflage and speed, whereas rabbits bear naked, helpless
    young in a sheltered nest.

- name: Macroscelididae
  commonName: Sengis
  notes: >-
    Small African insect eaters with flexible snouts and long hind legs, also called elephant
    shrews. They are not shrews at all, but distant relatives of aardvarks and elephants. The young
    are born furred and can run within hours.

- name: Manidae
  commonName: Pangolins
  notes: >-
    Toothless ant eaters of Africa and Asia, armoured with scales of keratin, the material of
    fingernails. A mother carries her single youngster on the base of her tail and curls around it
    in danger. Illegal trade threatens the whole family.

- name: Mustelidae
  commonName: Otters, badgers and weasels
  notes: >-
    Short-legged, strong-jawed carnivores, restless and remarkably powerful for their size. Most
    have pungent scent glands under the tail, used for marking and defence. Their tracks show five
    toes, where those of cats and dogs show four.

- name: Nycteridae
  commonName: Slit-faced bats
  notes: >-
    Long-eared, broad-winged bats with a furrow down the face through which they send out faint
    sonar calls. The tail ends in a T-shaped tip found in no other mammals. They hunt low, taking
    much of their prey from surfaces.

- name: Orycteropodidae
  commonName: Aardvark
  notes: >-
    A family, and an entire order, with just one living species. Its peg-like teeth have no enamel
    and grow continuously. Any likeness to the anteaters of the Americas comes from a shared diet,
    since its true relatives include sengis and golden moles.

- name: Pedetidae
  commonName: Springhares
  notes: >-
    Two species of large, jumping African rodent whose nearest living relatives are the scaly-tailed
    squirrels. They dig with sharp front claws, travel on greatly enlarged hind legs and balance
    with the tail. Females bear one well-grown youngster at a time.

- name: Procaviidae
  commonName: Hyraxes
  notes: >-
    Compact plant eaters that look like rodents but are related to elephants and sea cows, with tiny
    tusks and flat nails. They control their body temperature loosely, relying on sunbathing and
    huddling. A patch of contrasting hair on the back covers a scent gland.

- name: Pteropodidae
  commonName: Fruit bats
  notes: >-
    Large-eyed, fox-faced bats of the Old World tropics, nearly all of which find their way without
    sonar. Most have two claws on each wing for clambering through branches. Many trees depend on
    them for pollination and seed dispersal.

- name: Rhinocerotidae
  commonName: Rhinoceroses
  notes: >-
    Huge, three-toed relatives of horses and tapirs. Their horns are solid keratin with no bony
    core, and grow back when trimmed. Cows bear a single calf every two to four years, so
    populations recover slowly from poaching.

- name: Sciuridae
  commonName: Squirrels
  notes: >-
    Alert, bushy-tailed rodents, mostly active by day, that sit up to handle food in their forepaws.
    Tree-living species can turn their hind feet backwards to run head first down a trunk. Many
    other animals heed their alarm calls.

- name: Suidae
  commonName: Pigs
  notes: >-
    Stocky animals with a snout ending in a tough disc for rooting. The lower tusks are honed to a
    sharp edge against the upper pair. Unlike other hoofed mammals in the park they bear litters,
    sheltered in a burrow or nest.

- name: Thryonomyidae
  commonName: Cane rats
  notes: >-
    Two species of heavy African rodent, closer to porcupines than to true rats. They have coarse,
    flattened hair and deeply grooved upper incisors for cutting tough stems. The young are born
    open-eyed and soon follow their mother.

- name: Viverridae
  commonName: Civets and genets
  notes: >-
    Nocturnal, solitary carnivores with pointed muzzles, spotted coats and banded tails. They look
    cat-like but form a separate family, and communicate largely through musky scent marks. Genets
    have retractable claws for climbing, while the African civet stays on the ground.
