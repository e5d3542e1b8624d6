import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import markUrl from '../../../assets/artwork/mark.svg';

/** For use on the primary colour. */
export function Logo({size}: {size: number}): ReactElement {
    return (
        <Stack direction="row" spacing={1} sx={{alignItems: 'center'}}>
            <img src={markUrl} alt="" width={size} height={size} />
            <Typography variant="h1" component="span" sx={{fontSize: size * 0.62}}>
                Miette
            </Typography>
        </Stack>
    );
}
